import { isMoving } from '../../contracts/fixes';
import { MINUTE_MS, SECOND_MS } from '../../contracts/time';
import type { Database } from '../../functions/src/shared/database';
import { sendFixes } from '../simulator/operatorClient';
import { createGridRoute, offsetOnGrid, type GridPoint } from '../streetGrid';
import { DEMO_DEVICE_IDS, DEMO_HOME } from './demoValues';
import { DEMO_SESSION_ID } from './seedDemoData';

export const ACTIVITY_INTERVAL_MS = 2 * SECOND_MS;

const LOOP_CORNERS: GridPoint[] = [
  [9, 0],
  [9, 4],
  [4, 4],
  [4, 10],
  [0, 10],
  [0, 0],
];

function createLoop(offset: GridPoint, cruiseSpeedKmh: number) {
  const options = {
    startMs: 0,
    intervalMs: ACTIVITY_INTERVAL_MS,
    cruiseSpeedKmh,
  };
  return createGridRoute(
    offsetOnGrid(DEMO_HOME, offset),
    LOOP_CORNERS,
    options,
  ).slice(0, -1);
}

const DRIVING_LOOP = createLoop([6, 5], 70);
const WALKING_LOOP = createLoop([-8, 3], 9);

/** Repeats a stationary vehicle's position each minute, as its tracker would. */
async function sendHeartbeats(database: Database): Promise<void> {
  const vehicles = await database.vehicles
    .where('deviceId', 'in', [DEMO_DEVICE_IDS.parked, DEMO_DEVICE_IDS.chilean])
    .get();
  for (const { deviceId, lastFix } of vehicles.docs.map(snapshot =>
    snapshot.data(),
  )) {
    if (
      deviceId &&
      lastFix &&
      !isMoving(lastFix) &&
      Date.now() - lastFix.ts.getTime() > MINUTE_MS
    ) {
      await sendFixes(deviceId, [
        { lat: lastFix.lat, lng: lastFix.lng, speedKmh: 0 },
      ]);
    }
  }
}

/** Moves the demo motorcycle and the sharing contact one step along their loops. */
export async function advanceDemoActivity(
  database: Database,
  stepIndex: number,
): Promise<void> {
  await sendFixes(DEMO_DEVICE_IDS.driving, [
    { ...DRIVING_LOOP[stepIndex % DRIVING_LOOP.length], ts: new Date() },
  ]);
  await sendHeartbeats(database);
  const position = WALKING_LOOP[stepIndex % WALKING_LOOP.length];
  const session = (
    await database.shareSessions.doc(DEMO_SESSION_ID).get()
  ).data();
  if (position && session?.status === 'active') {
    await database.getLivePoint(DEMO_SESSION_ID).set({
      lat: position.lat,
      lng: position.lng,
      accuracyM: 12,
      ts: new Date(),
    });
  }
}
