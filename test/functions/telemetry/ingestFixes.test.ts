import { Query, WriteBatch } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../contracts/time';
import { ingestFixes } from '../../../functions/src/telemetry/ingestFixes';
import {
  createDrive,
  createFix,
  createZone,
  getPosition,
  ORIGIN,
} from '../../support/routes';
import {
  countConcurrentOutcomes,
  database,
  getIsoTime,
  readNotifications,
  server,
} from '../../support/testServer';
import {
  createVehicleOwner,
  linkVehicle,
  setSubscriptionStatus,
} from '../../support/vehicles';

let owner;
let vehicle;

beforeEach(async () => {
  owner = await createVehicleOwner();
  vehicle = await linkVehicle(owner);
  await vehicle.call('saveZone', { zone: createZone() });
});

test.each([
  ['lat 91', () => ({ lat: 91 })],
  ['lng', () => ({ lng: undefined })],
  ['speedKmh "fast"', () => ({ speedKmh: 'fast' })],
  ['accuracyM 17000', () => ({ accuracyM: 17_000 })],
  ['(0, 0)', () => ({ lat: 0, lng: 0 })],
  ['ts "yesterday"', () => ({ ts: 'yesterday' })],
  ['in the future', () => ({ ts: getIsoTime(4 * 365 * DAY_MS) })],
  ['30 days old', () => ({ ts: getIsoTime(-31 * DAY_MS) })],
  ['deviceId "999"', () => ({ deviceId: '999' })],
])(
  'a fix rejected for %s leaves the rest of its batch intact',
  async (expectedReason, getFields) => {
    const validFix = { deviceId: '1', ts: getIsoTime(), ...ORIGIN };
    const invalidFix = {
      ...validFix,
      ts: getIsoTime(1000),
      ...getPosition(2000),
      ...getFields(),
    };
    expect(
      await ingestFixes(server, { fixes: [invalidFix, validFix] }),
    ).toEqual({
      acceptedCount: 1,
      rejectedFixes: [
        { index: 0, reason: expect.stringContaining(expectedReason) },
      ],
    });
    expect(await vehicle.readDocument()).toMatchObject({
      lastFix: ORIGIN,
      odometerKm: 1000,
    });
    expect(await readNotifications(owner)).toEqual([]);
  },
);

test('a first fix at (0, 0) does not make the next one a jump', async () => {
  await vehicle.sendFixes(createFix(0, 0, 0, { lat: 0, lng: 0 }));
  await vehicle.sendFixes(createFix(5, 0));
  expect(await vehicle.readDocument()).toMatchObject({
    lastFix: getPosition(0),
    odometerKm: 1000,
  });
});

test('an unconfirmed jump leaves no trip, alert or distance', async () => {
  for (const fix of [
    createFix(0, 0),
    createFix(60, 490_000, 80),
    createFix(120, 0),
  ]) {
    await vehicle.sendFixes(fix);
  }
  expect([
    await vehicle.readTrips(),
    await readNotifications(owner),
    (await vehicle.readDocument()).odometerKm,
  ]).toEqual([[], [], 1000]);
});

test('a jump that the next fix confirms moves the vehicle', async () => {
  await vehicle.sendFixes(createFix(0, 0), createFix(60, 490_000));
  await vehicle.sendFixes(createFix(70, 490_010));
  expect(await vehicle.readDocument()).toMatchObject({
    lastFix: getPosition(490_010),
  });
});

test('a batch is processed in time order', async () => {
  await vehicle.sendFixes(...createDrive({ durationSeconds: 60 }).reverse());
  expect(await vehicle.readTrips()).toMatchObject([{ km: expect.closeTo(1) }]);
});

test('a late position moves no marker and raises no alert', async () => {
  await vehicle.sendFixes(createFix(600, 0));
  await vehicle.sendFixes(createFix(300, 900));
  expect(await vehicle.readDocument()).toMatchObject({
    lastFix: getPosition(0),
  });
  expect(await readNotifications(owner)).toEqual([]);
});

test('a resent batch does not mark its alert unread again', async () => {
  const fixes = createDrive({ durationSeconds: 60 });
  await vehicle.sendFixes(...fixes);
  await database.notifications
    .doc((await readNotifications(owner))[0].id)
    .update({ read: true });
  await vehicle.sendFixes(...fixes);
  expect(await readNotifications(owner)).toMatchObject([{ read: true }]);
});

test('ingest stops during a suspension and resumes with the same zones', async () => {
  await setSubscriptionStatus(owner, 'auto', 'suspended');
  expect(await vehicle.sendFixes(createFix(1, 600))).toMatchObject({
    acceptedCount: 0,
  });
  await setSubscriptionStatus(owner, 'auto', 'active');
  await vehicle.sendFixes(createFix(2, 600));
  expect(await readNotifications(owner, 'zone_exit')).toHaveLength(1);
});

test('concurrent requests for one device store every fix and alert once', async () => {
  expect(
    await countConcurrentOutcomes(10, index =>
      vehicle.sendFixes(createFix(index, 600)),
    ),
  ).toEqual({ ok: 10 });
  expect(Object.keys((await vehicle.readChunks())[0].fixes)).toHaveLength(10);
  expect(await readNotifications(owner)).toHaveLength(1);
});

test('a request costs one read and three writes, plus one per alert', async () => {
  const querySpy = jest.spyOn(Query.prototype, 'get');
  const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit');
  await vehicle.sendFixes(
    ...createDrive({ durationSeconds: 300, intervalSeconds: 1 }),
  );
  const getResults = spy =>
    Promise.all(spy.mock.results.map(({ value }) => value));
  expect((await getResults(querySpy)).map(snapshot => snapshot.size)).toEqual([
    1,
  ]);
  expect((await getResults(commitSpy)).flat()).toHaveLength(3 + 1);
});

test('a batch that is resent after a partial commit loses and duplicates nothing', async () => {
  const deviceIds = Array.from({ length: 32 }, (_, index) =>
    String(100 + index),
  );
  for (const deviceId of deviceIds) {
    await linkVehicle(owner, deviceId);
  }
  const body = {
    fixes: deviceIds.map(deviceId => ({
      deviceId,
      ts: getIsoTime(),
      ...ORIGIN,
      tamper: 'tow',
    })),
  };
  jest
    .spyOn(WriteBatch.prototype, 'commit')
    .mockRejectedValueOnce(new Error('instance stopped'));
  await expect(ingestFixes(server, body)).rejects.toThrow('instance stopped');
  await ingestFixes(server, body);
  expect(await readNotifications(owner, 'tamper')).toHaveLength(32);
});
