import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '../../contracts/time';
import { RequestError } from '../../src/shared/services/requestError';
import {
  createNotification,
  createProfile,
  createSession,
  createVehicle,
} from '../support/appDocuments';
import {
  advanceTime,
  phone,
  pressButtons,
  readStoredText,
  restartApp,
  runAction,
  setDocuments,
  setOnline,
  startApp,
} from '../support/renderApp';

function failListeners(collection, reason) {
  const listeners = [...phone.backend.queryListeners].filter(
    ({ spec }) => spec.collection === collection,
  );
  return runAction(() =>
    listeners.forEach(listener => {
      phone.backend.queryListeners.delete(listener);
      listener.observer.onError(new RequestError(reason, reason));
    }),
  );
}

test('Home shows stored data and its time before any network reply', async () => {
  await startApp(createVehicle());
  await restartApp({ isOnline: false });
  expect(screen.getByText('Cronos')).toBeOnTheScreen();
  expect(
    screen.getByText('Offline. Last updated today at 12:00.'),
  ).toBeOnTheScreen();
});

test('an empty snapshot from the Firestore cache does not replace the data', async () => {
  await startApp(createVehicle());
  await setOnline(false);
  expect(screen.getByText('Cronos')).toBeOnTheScreen();
});

test('listeners are released when their screens close', async () => {
  await startApp(createVehicle());
  const homeListenerCount = phone.backend.queryListeners.size;
  await pressButtons(/Cronos/, /Trips/, 'Back', 'Back');
  expect(phone.backend.queryListeners.size).toBe(homeListenerCount);
});

test('a refused query shows its cause and can be retried', async () => {
  await startApp(createVehicle());
  await pressButtons(/Cronos/, /Trips/);
  await failListeners('vehicles/car/trips', 'permission_denied');
  expect(
    screen.getByText('You no longer have access to this.'),
  ).toBeOnTheScreen();
  await pressButtons('Retry');
  expect(screen.getByText('No trips on this day')).toBeOnTheScreen();
});

test('an alert written while the listener had failed is displayed after it restarts', async () => {
  await startApp();
  await failListeners('notifications', 'network');
  await setDocuments(createNotification('moved_parked'));
  await advanceTime(10 * SECOND_MS);
  expect(phone.localNotifications.display).toHaveBeenCalledTimes(1);
});

test("another person's position is never stored", async () => {
  const position = {
    lat: -31.4135,
    lng: -64.181,
    accuracyM: 9,
    ts: Date.now(),
  };
  await startApp({
    ...createSession('live', {
      userId: 'sofia',
      recipientIds: ['lucia'],
      viewerIds: ['lucia'],
    }),
    'shareSessions/live/livePoints/latest': position,
    ...createNotification('sos', { position }),
  });
  const storedText = await readStoredText();
  expect(storedText).toContain('Sofía');
  expect(storedText).not.toContain('31.4135');
});

test('the next user of the phone gets nothing of the previous one', async () => {
  await startApp({
    ...createVehicle(),
    ...createNotification('moved_parked'),
    ...createProfile({ displayName: 'Martín' }, 'martin'),
  });
  await pressButtons('Settings', 'Sign out', 'Sign out');
  await runAction(() => phone.backend.signIn('martin'));
  expect(screen.getByText('Hi, Martín')).toBeOnTheScreen();
  expect(await readStoredText()).not.toMatch(/lucia|Cronos/);
  expect(phone.localNotifications.cancelAll).toHaveBeenCalled();
});

test('a rendering error is reported and shows a retry', async () => {
  console.error.mockImplementationOnce(() => {});
  await startApp(createVehicle({ plate: null }));
  expect(phone.crashReporter.reportError.mock.calls[0][0]).toBeInstanceOf(
    TypeError,
  );
  expect(screen.getByText('Retry')).toBeOnTheScreen();
  console.error.mockClear();
});
