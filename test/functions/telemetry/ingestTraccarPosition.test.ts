import { HOUR_MS, SECOND_MS } from '../../../contracts/time';
import { ingestTraccarPosition } from '../../../functions/src/telemetry/ingestTraccarPosition';
import { ORIGIN } from '../../support/routes';
import {
  advanceClock,
  getIsoTime,
  readNotifications,
  server,
} from '../../support/testServer';
import { createVehicleOwner, linkVehicle } from '../../support/vehicles';

let owner;
let vehicle;

beforeEach(async () => {
  owner = await createVehicleOwner();
  vehicle = await linkVehicle(owner);
});

function sendPosition(fields = {}, uniqueId = '1') {
  advanceClock(SECOND_MS);
  const time = getIsoTime().replace('Z', '+00:00');
  const position = {
    id: 0,
    fixTime: time,
    deviceTime: time,
    valid: true,
    latitude: ORIGIN.lat,
    longitude: ORIGIN.lng,
    speed: 0,
    course: 0,
    accuracy: 0,
    attributes: {},
  };
  return ingestTraccarPosition(server, {
    device: { uniqueId },
    position: { ...position, ...fields },
  });
}

test('speed is converted from knots', async () => {
  await vehicle.call('updateVehicle', {
    speedLimitOn: true,
    speedLimitKmh: 90,
  });
  await sendPosition({ speed: 54 });
  await sendPosition({ speed: 54 });
  expect(await readNotifications(owner)).toMatchObject([
    { type: 'overspeed', params: { speedKmh: 100 } },
  ]);
});

test('an offset without a colon is accepted', async () => {
  await sendPosition({ fixTime: '2027-03-10T11:59:00.000-0300' });
  expect(await vehicle.readDocument()).toMatchObject({
    lastFixAt: new Date('2027-03-10T14:59:00Z'),
  });
});

test('ignition is dated by deviceTime and the position by fixTime', async () => {
  const fixTime = getIsoTime(-2 * HOUR_MS);
  await sendPosition({ fixTime });
  await vehicle.call('setParkedMode', { parked: true });
  await sendPosition({ fixTime, attributes: { ignition: true } });
  expect(await readNotifications(owner)).toMatchObject([
    { type: 'moved_parked' },
  ]);
  expect(await vehicle.readDocument()).toMatchObject({
    lastFixAt: new Date(fixTime),
  });
});

test('each known alarm of an invalid position raises a tamper alert', async () => {
  await sendPosition({
    valid: false,
    attributes: { alarm: 'powerCut,lowBattery,jamming' },
  });
  expect(
    (await readNotifications(owner))
      .map(({ params }) => params.tamperKind)
      .sort(),
  ).toEqual(['jamming', 'power_cut']);
  expect(await vehicle.readDocument()).toMatchObject({ lastFix: null });
});

test('an unknown device is a rejected fix, not an error that Traccar would retry', async () => {
  expect(await sendPosition({}, '999')).toMatchObject({
    acceptedCount: 0,
    rejectedFixes: [{ index: 0 }],
  });
});
