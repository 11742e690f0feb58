import { MINUTE_MS } from '../../../contracts/time';
import { createFix, createZone, getPosition } from '../../support/routes';
import {
  advanceClock,
  expectRefusal,
  readNotifications,
  runJobsAfter,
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
});

describe('zones', () => {
  test('a fix 500 m outside a zone raises one zone_exit', async () => {
    await vehicle.call('saveZone', { zone: createZone() });
    await vehicle.sendFixes(createFix(1, 600));
    await vehicle.sendFixes(createFix(120, 700));
    expect(await readNotifications(owner)).toMatchObject([
      { type: 'zone_exit', refId: vehicle.id, params: { zoneName: 'Casa' } },
    ]);
  });

  test('a new zone takes its state from the last fix without an alert', async () => {
    await vehicle.sendFixes(createFix(1, 600));
    await vehicle.call('saveZone', { zone: createZone() });
    await vehicle.sendFixes(createFix(2, 600));
    expect(await readNotifications(owner)).toEqual([]);
  });

  test('moving a zone away from the vehicle raises no alert', async () => {
    await vehicle.call('saveZone', { zone: createZone() });
    await vehicle.sendFixes(createFix(1, 0));
    await vehicle.call('saveZone', { zone: createZone(getPosition(2000)) });
    await vehicle.sendFixes(createFix(2, 0));
    expect(await readNotifications(owner)).toEqual([]);
  });
});

describe('overspeed', () => {
  beforeEach(() =>
    vehicle.call('updateVehicle', { speedLimitOn: true, speedLimitKmh: 80 }),
  );

  async function getAlertSeconds(...speedsAtSeconds) {
    await vehicle.sendFixes(
      ...speedsAtSeconds.map(([seconds, speedKmh]) =>
        createFix(seconds, seconds * 5, speedKmh),
      ),
    );
    return (await readNotifications(owner, 'overspeed')).map(
      ({ ts }) => (ts - vehicle.linkedAtMs) / 1000,
    );
  }

  test('two fixes over the limit alert, and again only after 10 minutes', async () => {
    expect(
      await getAlertSeconds([0, 95], [10, 95], [300, 95], [609, 95], [610, 95]),
    ).toEqual([10, 610]);
  });

  test('fixes over the limit must be consecutive', async () => {
    expect(await getAlertSeconds([0, 95], [10, 80], [20, 95])).toEqual([]);
  });

  test('a new trip can alert within 10 minutes of the previous one', async () => {
    expect(
      await getAlertSeconds([0, 95], [10, 95], [20, 0], [330, 95], [340, 95]),
    ).toEqual([10, 340]);
  });

  test('a limit that is off raises nothing', async () => {
    await vehicle.call('updateVehicle', { speedLimitOn: false });
    expect(await getAlertSeconds([0, 95], [10, 95])).toEqual([]);
  });
});

describe('switching parked mode on', () => {
  test('is refused without a position', async () => {
    await expectRefusal(
      vehicle.call('setParkedMode', { parked: true }),
      'position_unknown',
    );
  });

  test('is refused for a minute after a moving fix', async () => {
    await vehicle.sendFixes(createFix(0, 0, 40));
    await expectRefusal(
      vehicle.call('setParkedMode', { parked: true }),
      'vehicle_moving',
    );
    advanceClock(MINUTE_MS);
    await expect(
      vehicle.call('setParkedMode', { parked: true }),
    ).resolves.toBeUndefined();
  });
});

describe('in parked mode', () => {
  beforeEach(async () => {
    await vehicle.sendFixes(createFix(0, 0));
    await vehicle.call('setParkedMode', { parked: true });
  });

  test('a fix 200 m away raises moved_parked and leaves the mode on', async () => {
    await vehicle.sendFixes(createFix(10, 200));
    expect(await readNotifications(owner)).toMatchObject([
      { type: 'moved_parked', params: { distanceM: 200 } },
    ]);
    expect(await vehicle.readDocument()).toMatchObject({ parked: true });
  });

  test('a repeated switch-on keeps the parked point', async () => {
    await vehicle.sendFixes(createFix(10, 100));
    await vehicle.call('setParkedMode', { parked: true });
    await vehicle.sendFixes(createFix(20, 200));
    expect(await readNotifications(owner, 'moved_parked')).toHaveLength(1);
  });

  test.each([
    ['missing', { ts: 15_000 }],
    ['unusable', createFix(15, 0, 0, { lat: 0, lng: 0 })],
    ['repeated', createFix(10, 0)],
    ['late', createFix(5, 0)],
  ])('ignition alerts when its position is %s', async (_description, fix) => {
    await vehicle.sendFixes(createFix(10, 0));
    await vehicle.sendFixes({ ...fix, ignition: true });
    expect(await readNotifications(owner, 'moved_parked')).toHaveLength(1);
  });

  test('30 minutes without a message raise one tracker_offline', async () => {
    await runJobsAfter(30 * MINUTE_MS);
    await runJobsAfter(60 * MINUTE_MS);
    expect(await readNotifications(owner)).toMatchObject([
      { type: 'tracker_offline' },
    ]);
  });

  test('a message without a position postpones tracker_offline', async () => {
    await vehicle.sendFixes({ ts: 20 * MINUTE_MS });
    await runJobsAfter(29 * MINUTE_MS);
    expect(await readNotifications(owner)).toEqual([]);
  });

  test('a suspension raises no tracker_offline', async () => {
    await setSubscriptionStatus(owner, 'auto', 'suspended');
    await runJobsAfter(60 * MINUTE_MS);
    expect(await readNotifications(owner, 'tracker_offline')).toEqual([]);
  });

  test('switching it off stops its alerts', async () => {
    await vehicle.call('setParkedMode', { parked: false });
    await vehicle.sendFixes(createFix(10, 200, 0, { ignition: true }));
    await runJobsAfter(60 * MINUTE_MS);
    expect(await readNotifications(owner)).toEqual([]);
  });
});

test('tampering alerts once per kind in 10 minutes', async () => {
  await vehicle.sendFixes(
    { ts: 0, tamper: 'tow' },
    { ts: MINUTE_MS, tamper: 'jamming' },
    { ts: 9 * MINUTE_MS, tamper: 'tow' },
    { ts: 10 * MINUTE_MS, tamper: 'tow' },
  );
  expect(
    (await readNotifications(owner)).map(({ params }) => params.tamperKind),
  ).toEqual(['tow', 'jamming', 'tow']);
});

test('a late tamper message alerts', async () => {
  await vehicle.sendFixes({ ts: 60 * MINUTE_MS, tamper: 'tow' });
  await vehicle.sendFixes({ ts: 0, tamper: 'tow' });
  expect(await readNotifications(owner, 'tamper')).toHaveLength(2);
});
