import { fireEvent, screen } from '@testing-library/react-native';
import { encodeChunks } from '../../contracts/fixChunks';
import { MINUTE_MS } from '../../contracts/time';
import {
  createLastFix,
  createNotification,
  createProfile,
  createSubscription,
  createVehicle,
} from '../support/appDocuments';
import {
  advanceTime,
  emitLayout,
  fillField,
  getButton,
  phone,
  pressButtons,
  restartApp,
  runAction,
  setDocuments,
  setOnline,
  startApp,
} from '../support/renderApp';
import {
  createDrive,
  createZone,
  getPosition,
  ORIGIN,
} from '../support/routes';

function moveSlider(label, value) {
  return runAction(() =>
    fireEvent(screen.getByLabelText(label), 'valueChange', value),
  );
}

test('a vehicle stops showing as protected when its last fix is 10 minutes old', async () => {
  await startApp(
    createVehicle({
      parked: true,
      lastFix: createLastFix({ ts: Date.now() - 9 * MINUTE_MS }),
    }),
  );
  expect(screen.getByText('Protected')).toBeOnTheScreen();
  await advanceTime(MINUTE_MS);
  expect(screen.queryByText('Protected')).toBeNull();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a vehicle with an unread theft alert does not show as protected', async () => {
  await startApp({
    ...createVehicle({ parked: true }),
    ...createNotification('moved_parked'),
  });
  expect(screen.queryByText('Protected')).toBeNull();
  expect(screen.getByText('Possible theft')).toBeOnTheScreen();
});

test("a fix re-renders only its own vehicle's card", async () => {
  await startApp({
    ...createVehicle(),
    ...createVehicle({ lastFix: createLastFix({ lat: -30 }) }, 'moto'),
  });
  await pressButtons('See all 2');
  await emitLayout();
  phone.maps.Snapshot.mockClear();
  await setDocuments(
    createVehicle({ lastFix: createLastFix({ lat: -31 }) }, 'moto'),
  );
  expect(
    phone.maps.Snapshot.mock.calls.map(([{ center }]) => center.lat),
  ).toEqual([-31]);
});

test.each(['moved_parked', 'tamper', 'tracker_offline'])(
  'a %s alert opens the map with both theft actions in front',
  async type => {
    await startApp({ ...createVehicle(), ...createNotification(type) });
    await pressButtons(/^Notifications/, /Cronos/);
    expect([
      getButton('Call recovery'),
      getButton('Report theft'),
      screen.queryByText('Trips'),
    ]).toEqual([expect.anything(), expect.anything(), null]);
  },
);

describe('on the vehicle map', () => {
  beforeEach(async () => {
    await startApp({
      ...createProfile({ country: 'CL' }),
      ...createVehicle({ zones: [createZone()] }),
    });
    await pressButtons(/Cronos/);
    await emitLayout();
  });

  test('a theft alert that arrives stays on the map until dismissed', async () => {
    await setDocuments(createNotification('moved_parked'));
    expect(screen.getByRole('alert')).toHaveTextContent(/Cronos moved/);
    await pressButtons('Dismiss');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an old fix shows the stale banner', async () => {
    await setDocuments(
      createVehicle({
        lastFix: createLastFix({ ts: Date.now() - 14 * MINUTE_MS }),
      }),
    );
    expect(
      screen.getByText('Position is stale: last seen 14 min ago'),
    ).toBeOnTheScreen();
  });

  test('a tile failure keeps the marker and shows the stale banner', async () => {
    await runAction(() =>
      fireEvent(screen.getByTestId('map'), 'loadStateChange', true),
    );
    expect(screen.getByRole('img', { name: 'Cronos' })).toBeOnTheScreen();
    expect(screen.getByText(/^Position is stale/)).toBeOnTheScreen();
  });

  test("Call recovery dials the country's number while offline", async () => {
    await setOnline(false);
    await pressButtons('Call recovery');
    expect(phone.system.dialNumber).toHaveBeenCalledWith('000-0002');
  });

  test('a refused parked mode stays off and says why', async () => {
    phone.backend.refuseCalls('setParkedMode', 'vehicle_moving');
    await runAction(() => fireEvent.press(screen.getByRole('switch')));
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText(/^The vehicle is moving/)).toBeOnTheScreen();
  });

  test('a suspension replaces the screen', async () => {
    await setDocuments(createSubscription('auto', 'suspended'));
    expect(screen.getByText('Service unavailable')).toBeOnTheScreen();
  });

  test('an edit does not resend an untouched odometer', async () => {
    await pressButtons('Edit');
    await fillField('Name', 'Gol');
    await pressButtons('Save');
    expect(phone.backend.getInputs('updateVehicle')).toEqual([
      { vehicleId: 'car', alias: 'Gol', plate: 'AF482KD', type: 'car' },
    ]);
  });
});

describe('in the zone editor', () => {
  beforeEach(async () => {
    await startApp(createVehicle({ zones: [createZone({ radiusM: 300 })] }));
    await pressButtons(/Cronos/, /Zones/, /Casa/);
  });

  test.each([
    ['minimumValue', 100],
    ['maximumValue', 5000],
  ])("the slider's %s saves a radius of %i m", async (propName, radiusM) => {
    await moveSlider('Radius', screen.getByLabelText('Radius').props[propName]);
    await pressButtons('Save');
    expect(phone.backend.getInputs('saveZone')).toMatchObject([
      { zone: { id: 'home', radiusM } },
    ]);
  });

  test('saving is blocked offline, with the reason', async () => {
    await setOnline(false);
    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
  });

  test('leaving with unsaved changes asks first', async () => {
    await fillField('Name', 'Club');
    await pressButtons('Back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('with a trip', () => {
  beforeEach(async () => {
    const startAt = Date.now() - 60 * MINUTE_MS;
    const fixes = createDrive({
      startSeconds: startAt / 1000,
      durationSeconds: 300,
      intervalSeconds: 60,
    });
    fixes[3].speedKmh = 95;
    await startApp({
      ...createVehicle(),
      'vehicles/car/trips/trip': {
        vehicleId: 'car',
        startAt,
        endAt: fixes.at(-1).ts,
        km: 5,
        maxSpeedKmh: 95,
        speedLimitKmh: 80,
        startZoneName: null,
        endZoneName: null,
        outline: [ORIGIN, getPosition(5000)],
      },
      'vehicles/car/fixChunks/chunk': { ...encodeChunks(fixes)[0], startAt },
    });
    await pressButtons(/Cronos/, /Trips/);
  });

  test('the list loads no path', () => {
    expect(
      [...phone.backend.queryListeners].map(({ spec }) => spec.collection),
    ).not.toContain('vehicles/car/fixChunks');
  });

  test('the viewed list is available after an offline restart', async () => {
    await restartApp({ isOnline: false });
    await pressButtons(/Cronos/, /Trips/);
    expect(screen.getByText('11:00 – 11:05')).toBeOnTheScreen();
  });

  test('the detail marks the stretch over the limit', async () => {
    await pressButtons(/11:00/);
    await emitLayout();
    expect(phone.maps.Lines.mock.lastCall[0].lines).toEqual([
      [getPosition(2000), getPosition(3000)],
    ]);
  });

  test('scrubbing shows the speed and time of a point without redrawing the route', async () => {
    await pressButtons(/11:00/);
    await emitLayout();
    phone.maps.Lines.mockClear();
    await moveSlider('Point on the route', 1);
    expect(screen.getByText('60 km/h · 11:01')).toBeOnTheScreen();
    expect(phone.maps.Lines).not.toHaveBeenCalled();
  });
});
