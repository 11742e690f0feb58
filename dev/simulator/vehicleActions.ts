import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '../../contracts/time';
import { createDevDependencies } from '../functions/dependencies';
import { createGridRoute } from '../streetGrid';
import { sendFixes } from './operatorClient';
import { parseRecording } from './recording';

const MIN_BATCH_COUNT = 40;
const MAX_BATCH_SIZE = 1000;

async function readVehicle(deviceId: string) {
  const [snapshot] = (
    await createDevDependencies()
      .database.vehicles.where('deviceId', '==', deviceId)
      .get()
  ).docs;
  if (!snapshot) {
    throw new Error(
      `no vehicle has device "${deviceId}"; link one in the app with the code DEV${deviceId}`,
    );
  }
  return snapshot.data();
}

/** Sends a recording over `durationSeconds`, with its times shifted so that it ends now. */
export async function replayRecording(
  filePath: string,
  deviceId: string,
  durationSeconds: number,
): Promise<void> {
  const recording = parseRecording(await readFile(filePath, 'utf8'));
  const lastRow = recording.at(-1);
  if (!lastRow) {
    throw new Error(`${filePath} has no rows`);
  }
  const shiftMs = Date.now() - lastRow.ts.getTime();
  const fixes = recording.map(row => ({
    ...row,
    ts: new Date(row.ts.getTime() + shiftMs),
  }));
  const { lastFixAt } = await readVehicle(deviceId);
  const lateCount = fixes.filter(
    ({ ts }) => lastFixAt && ts <= lastFixAt,
  ).length;
  if (lateCount > 0) {
    throw new Error(
      `${lateCount} fixes would be older than the last position of device "${deviceId}" and raise no alert; link a vehicle with another DEV<digits> code and pass --device <digits>`,
    );
  }

  const batchSize = Math.min(
    MAX_BATCH_SIZE,
    Math.ceil(fixes.length / MIN_BATCH_COUNT),
  );
  for (let offset = 0; offset < fixes.length; offset += batchSize) {
    const batch = fixes.slice(offset, offset + batchSize);
    const { rejectedFixes } = await sendFixes(deviceId, batch);
    rejectedFixes.forEach(({ index, reason }) =>
      console.log(`fix ${offset + index + 1} rejected: ${reason}`),
    );
    console.log(`sent ${offset + batch.length}/${fixes.length} fixes`);
    await setTimeout(
      (durationSeconds * SECOND_MS * batch.length) / fixes.length,
    );
  }
}

/** Drives the vehicle four blocks from its last position. */
export async function moveVehicle(deviceId: string): Promise<void> {
  const { lastFix } = await readVehicle(deviceId);
  if (!lastFix) {
    throw new Error(
      `device "${deviceId}" has no position yet; run the park command first`,
    );
  }
  const route = createGridRoute(
    lastFix,
    [
      [2, 0],
      [2, 2],
    ],
    { startMs: Date.now(), intervalMs: 4 * SECOND_MS, cruiseSpeedKmh: 45 },
  );
  for (const { lat, lng, speedKmh } of route) {
    await sendFixes(deviceId, [{ lat, lng, speedKmh }]);
    await setTimeout(SECOND_MS / 2);
  }
  console.log(`sent ${route.length} fixes`);
}
