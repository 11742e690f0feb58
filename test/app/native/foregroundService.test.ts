import { AppState } from 'react-native';
import { loadWithNotifee } from '../../support/nativeNotifee';

const LOCATION_TYPE = 8;
const SPECIAL_USE_TYPE = 1073741824;

const { nativeModule, createForegroundService } = loadWithNotifee(
  'android',
  () => jest.requireActual('../../../src/native/foregroundService'),
);
const crashReporter = { reportError: jest.fn() };
let service;

beforeEach(() => {
  AppState.currentState = 'active';
  service = createForegroundService(crashReporter);
});

async function startTask(name, usesLocation) {
  service.setTask(name, {
    title: name,
    body: 'Running',
    channelName: 'Background',
    usesLocation,
  });
  await jest.advanceTimersByTimeAsync(0);
}

async function stopTask(name) {
  service.setTask(name, null);
  await jest.advanceTimersByTimeAsync(0);
}

async function setAppState(state) {
  AppState.currentState = state;
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange(state);
  await jest.advanceTimersByTimeAsync(0);
}

/** Returns the title and the service types of each displayed notification. */
function getServiceUpdates() {
  return nativeModule.displayNotification.mock.calls.map(
    ([{ title, android }]) => [title, ...android.foregroundServiceTypes],
  );
}

test('the service has the location type only while a task uses location', async () => {
  await startTask('instantAlerts', false);
  await startTask('sharing', true);
  await stopTask('sharing');
  expect(getServiceUpdates()).toEqual([
    ['instantAlerts', SPECIAL_USE_TYPE],
    ['sharing', LOCATION_TYPE],
    ['instantAlerts', SPECIAL_USE_TYPE],
  ]);
});

test('the service stops with its last task', async () => {
  await startTask('sharing', true);
  await startTask('sos', true);
  await stopTask('sharing');
  expect(nativeModule.stopForegroundService).not.toHaveBeenCalled();
  await stopTask('sos');
  expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('an unchanged task does not update the service', async () => {
  await startTask('sharing', true);
  await startTask('sharing', true);
  expect(getServiceUpdates()).toHaveLength(1);
});

test('a task started in the background starts the service once the app is visible', async () => {
  await setAppState('background');
  await startTask('outbox', false);
  expect(getServiceUpdates()).toEqual([]);
  await setAppState('active');
  expect(getServiceUpdates()).toEqual([['outbox', SPECIAL_USE_TYPE]]);
});

test('the service does not gain the location type in the background', async () => {
  await startTask('instantAlerts', false);
  await setAppState('background');
  await startTask('sos', true);
  expect(getServiceUpdates().at(-1)).toEqual(['sos', SPECIAL_USE_TYPE]);
});

test('a failed start is reported, and repeated at the next change', async () => {
  nativeModule.displayNotification.mockRejectedValueOnce(
    new Error('start refused'),
  );
  await startTask('sos', true);
  expect(crashReporter.reportError).toHaveBeenCalledTimes(1);
  await setAppState('active');
  expect(getServiceUpdates()).toHaveLength(2);
});
