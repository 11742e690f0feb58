import { MINUTE_MS, SECOND_MS } from '../../../contracts/time';
import {
  createDrive,
  createFix,
  createZone,
  getPosition,
} from '../../support/routes';
import {
  countConcurrentOutcomes,
  createUser,
  expectRefusal,
  readNotifications,
  runJobsAfter,
  server,
} from '../../support/testServer';
import {
  createVehicleOwner,
  linkVehicle,
  setSubscriptionStatus,
  VEHICLE_DETAILS,
} from '../../support/vehicles';

let owner;
let vehicle;

beforeEach(async () => {
  owner = await createVehicleOwner();
  vehicle = await linkVehicle(owner);
});

describe('linking', () => {
  test('needs a vehicle subscription', async () => {
    await expectRefusal(
      linkVehicle(await createUser('unsubscribed'), '2'),
      'subscription_required',
    );
  });

  test('a retry typed with other case and separators returns the same vehicle', async () => {
    expect(
      await owner.call('linkVehicle', {
        ...VEHICLE_DETAILS,
        activationCode: ' dev-1 ',
        plate: 'af 482-kd',
      }),
    ).toEqual({ vehicleId: vehicle.id });
  });

  test('a device belongs to one vehicle, even under concurrent calls', async () => {
    const users = [owner, await createVehicleOwner('other')];
    expect(
      await countConcurrentOutcomes(2, index => linkVehicle(users[index], '2')),
    ).toEqual({ ok: 1, device_already_linked: 1 });
  });

  test('ten unknown codes block further attempts', async () => {
    for (let index = 0; index < 10; index++) {
      await expectRefusal(
        owner.call('linkVehicle', {
          ...VEHICLE_DETAILS,
          activationCode: `GUESS${index}`,
        }),
        'activation_code_unknown',
      );
    }
    await expectRefusal(linkVehicle(owner, '2'), 'rate_limited');
  });

  test('a failing vehicle service gives service_unavailable', async () => {
    jest
      .spyOn(server.vehicleService, 'resolveActivationCode')
      .mockRejectedValue(new Error('timeout'));
    await expectRefusal(linkVehicle(owner, '2'), 'service_unavailable');
  });
});

describe('unlinking', () => {
  beforeEach(async () => {
    await vehicle.sendFixes(...createDrive({ durationSeconds: 600 }));
    await vehicle.call('unlinkVehicle');
  });

  test('deletes the vehicle and its history', async () => {
    expect([
      await vehicle.readDocument(),
      await vehicle.readTrips(),
      await vehicle.readChunks(),
    ]).toEqual([undefined, [], []]);
  });

  test('the next owner gets no message that the tracker buffered before the link', async () => {
    const nextOwner = await createVehicleOwner('next');
    const nextVehicle = await linkVehicle(nextOwner);
    await nextVehicle.sendFixes(createFix(-60, 0, 0, { tamper: 'tow' }));
    expect([
      (await nextVehicle.readDocument()).lastFix,
      await nextVehicle.readChunks(),
      await readNotifications(nextOwner),
    ]).toEqual([null, [], []]);
  });
});

describe('updating', () => {
  test('changes only the given fields', async () => {
    await vehicle.call('updateVehicle', {
      plate: 'ab·123 cd',
      ownerId: 'other',
    });
    expect(await vehicle.readDocument()).toMatchObject({
      plate: 'AB123CD',
      alias: 'Cronos',
      ownerId: owner.id,
    });
  });

  test.each([19, 201, 80.5])(
    'a speed limit of %d is refused by name and value',
    async speedLimitKmh => {
      await expect(
        vehicle.call('updateVehicle', { speedLimitKmh }),
      ).rejects.toThrow(`speedLimitKmh ${speedLimitKmh}`);
    },
  );

  test('is refused during a suspension', async () => {
    await setSubscriptionStatus(owner, 'auto', 'suspended');
    await expectRefusal(
      vehicle.call('updateVehicle', { alias: 'Otro' }),
      'subscription_required',
    );
  });
});

describe('with 19 zones', () => {
  const saveZone = (id, name = id) =>
    vehicle.call('saveZone', { zone: createZone({ id, name }) });

  beforeEach(async () => {
    for (let index = 0; index < 19; index++) {
      await saveZone(`zone-${index}`);
    }
  });

  test('only one of three concurrent new zones is saved', async () => {
    expect(
      await countConcurrentOutcomes(3, index => saveZone(`new-${index}`)),
    ).toEqual({ ok: 1, zone_limit_reached: 2 });
  });

  test('an existing zone stays editable at the limit', async () => {
    await saveZone('last');
    await saveZone('zone-0', 'Club');
    expect((await vehicle.readDocument()).zones[0]).toMatchObject({
      name: 'Club',
    });
  });

  test('deleting removes only that zone', async () => {
    await vehicle.call('deleteZone', { zoneId: 'zone-0' });
    expect((await vehicle.readDocument()).zones).toHaveLength(18);
  });
});

describe('a theft report', () => {
  beforeEach(() => vehicle.sendFixes(createFix(0, 300)));

  test('reaches an operations center that was down at first', async () => {
    jest
      .spyOn(server.operationsCenter, 'reportEmergency')
      .mockRejectedValueOnce(new Error('status 503'));
    await vehicle.call('reportTheft');
    await runJobsAfter(10 * SECOND_MS);
    await runJobsAfter(MINUTE_MS);
    expect(server.operationsCenter.emergencies).toMatchObject([
      {
        kind: 'theft',
        vehicle: { plate: 'AF482KD' },
        position: getPosition(300),
      },
    ]);
  });

  test('is sent once when the call is retried', async () => {
    await vehicle.call('reportTheft');
    await runJobsAfter(MINUTE_MS);
    await vehicle.call('reportTheft');
    expect(server.operationsCenter.emergencies).toHaveLength(1);
  });
});
