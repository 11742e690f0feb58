import fc from 'fast-check';
import { decodeChunks } from '../../../contracts/fixChunks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../contracts/time';
import { rebuildTrips } from '../../../functions/src/telemetry/rebuildTrips';
import {
  createDrive,
  createFix,
  createZone,
  getPosition,
} from '../../support/routes';
import {
  advanceClock,
  database,
  readDocuments,
  runJobsAfter,
  server,
} from '../../support/testServer';
import { createVehicleOwner, linkVehicle } from '../../support/vehicles';

let owner;
let vehicle;

beforeEach(async () => {
  owner = await createVehicleOwner();
  vehicle = await linkVehicle(owner);
});

test('ends inside a zone take its name', async () => {
  await vehicle.call('saveZone', {
    zone: createZone({ name: 'Trabajo', ...getPosition(1000) }),
  });
  await vehicle.sendFixes(...createDrive({ durationSeconds: 60 }));
  expect(await vehicle.readTrips()).toMatchObject([
    { startZoneName: null, endZoneName: 'Trabajo' },
  ]);
});

test('the odometer counts only the trips after the reading', async () => {
  advanceClock(HOUR_MS);
  await vehicle.call('updateVehicle', { odometerKm: 5000 });
  await vehicle.sendFixes(
    ...createDrive({ durationSeconds: 60 }),
    ...createDrive({ startSeconds: 7200, durationSeconds: 120 }),
  );
  expect((await vehicle.readDocument()).odometerKm).toBeCloseTo(5002);
});

test('fixes delivered first, third, second give one trip with its path in time order', async () => {
  const [first, second, third] = createDrive({
    durationSeconds: 120,
    intervalSeconds: 60,
  });
  for (const fix of [first, third, second]) {
    await vehicle.sendFixes(fix);
  }
  await runJobsAfter(2 * MINUTE_MS);
  expect(await vehicle.readTrips()).toMatchObject([{ km: expect.closeTo(2) }]);
  expect(decodeChunks(await vehicle.readChunks())).toMatchObject(
    [first, second, third].map(({ lat }) => ({ lat })),
  );
});

test('late fixes that fill a gap merge two trips, which then continue as one', async () => {
  const fixes = createDrive({ durationSeconds: 1800, intervalSeconds: 60 });
  await vehicle.sendFixes(...fixes.slice(0, 5), ...fixes.slice(20, 25));
  await vehicle.sendFixes(...fixes.slice(5, 20));
  await runJobsAfter(2 * MINUTE_MS);
  await vehicle.sendFixes(...fixes.slice(25));
  expect(await vehicle.readTrips()).toMatchObject([{ km: expect.closeTo(30) }]);
});

test('a 10-hour trip at one fix a second is stored whole', async () => {
  const fixes = createDrive({ durationSeconds: 36_000, intervalSeconds: 1 });
  for (let offset = 0; offset < fixes.length; offset += 1000) {
    await vehicle.sendFixes(...fixes.slice(offset, offset + 1000));
  }
  expect(await vehicle.readTrips()).toMatchObject([
    { km: expect.closeTo(600) },
  ]);
  expect(decodeChunks(await vehicle.readChunks())).toHaveLength(36_001);
});

test('the job purges several pages of trips and fixes older than 30 days', async () => {
  const oldDrives = Array.from({ length: 250 }, (_, index) =>
    createDrive({
      startSeconds: index * 900,
      durationSeconds: 60,
      intervalSeconds: 60,
    }),
  );
  await vehicle.sendFixes(
    ...oldDrives.flat(),
    ...createDrive({ startSeconds: 10 * 86_400, durationSeconds: 60 }),
  );
  await runJobsAfter(29 * DAY_MS);
  expect([
    (await vehicle.readTrips()).length,
    (await vehicle.readChunks()).length,
  ]).toEqual([1, 1]);
});

describe('for any route', () => {
  const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 12 };
  const stepArbitrary = fc.record({
    seconds: fc.constantFrom(5, 30, 60, 130, 320, 700),
    speedKmh: fc.constantFrom(0, 0, 30, -30, 95, -95, 95),
    fields: fc.constantFrom(
      {},
      {},
      {},
      { speedKmh: null },
      { ignition: true },
      { ignition: false },
      { tamper: 'tow' },
      getPosition(490_000),
    ),
    endsBatch: fc.boolean(),
    choice: fc.nat(),
  });
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 15,
    maxLength: 40,
  });
  let deviceCount = 1;

  function createBatches(steps) {
    const batches = [[]];
    let [totalSeconds, distanceM] = [0, 0];
    for (const { seconds, speedKmh, fields, endsBatch } of steps) {
      totalSeconds += seconds;
      distanceM += (speedKmh / 3.6) * seconds;
      batches
        .at(-1)
        .push(createFix(totalSeconds, distanceM, Math.abs(speedKmh), fields));
      if (endsBatch) {
        batches.push([]);
      }
    }
    return batches.filter(batch => batch.length > 0);
  }

  async function ingestIntoNewVehicle(batches) {
    const target = await linkVehicle(owner, String(++deviceCount));
    await target.sendFixes(createFix(0, 0));
    await target.call('saveZone', { zone: createZone({ radiusM: 1500 }) });
    await target.call('updateVehicle', {
      speedLimitOn: true,
      speedLimitKmh: 80,
    });
    await target.call('setParkedMode', { parked: true });
    for (const batch of batches) {
      await target.sendFixes(...batch);
    }
    advanceClock(2 * MINUTE_MS);
    await rebuildTrips(server, server.clock.now());
    const alerts = await readDocuments(
      database.notifications.where('refId', '==', target.id),
    );
    return {
      alerts: alerts
        .map(({ type, ts }) => `${type} ${ts - target.linkedAtMs}`)
        .sort(),
      trips: (await target.readTrips()).map(({ startAt, endAt, km }) => [
        startAt - target.linkedAtMs,
        endAt - target.linkedAtMs,
        km,
      ]),
      odometerKm: (await target.readDocument()).odometerKm.toFixed(6),
    };
  }

  test('any split into batches, with repeats, gives the same trips and alerts', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const batches = createBatches(steps);
      const batchesWithRepeats = batches.flatMap((batch, index) => [
        batch,
        batches[steps[index].choice % (index + 1)],
      ]);
      expect(await ingestIntoNewVehicle(batchesWithRepeats)).toEqual(
        await ingestIntoNewVehicle([batches.flat()]),
      );
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('any order of batches gives the same trips and odometer', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const batches = createBatches(
        steps.map(step => ({ ...step, fields: {} })),
      );
      const shuffledBatches = batches.toSorted(
        (first, second) =>
          steps[batches.indexOf(first)].choice -
          steps[batches.indexOf(second)].choice,
      );
      const { trips, odometerKm } = await ingestIntoNewVehicle([
        batches.flat(),
      ]);
      expect(await ingestIntoNewVehicle(shuffledBatches)).toMatchObject({
        trips,
        odometerKm,
      });
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
