import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../../contracts/time';
import {
  createNotification,
  createProfile,
  createVehicle,
} from '../support/appDocuments';
import {
  getButton,
  phone,
  pressButtons,
  restartApp,
  runAction,
  setDocuments,
  startApp,
} from '../support/renderApp';

function getDisplayedTitles() {
  return phone.localNotifications.display.mock.calls.map(
    ([{ title }]) => title,
  );
}

test('a new record is displayed once', async () => {
  await startApp();
  await setDocuments(createNotification('zone_exit'));
  await setDocuments(createNotification('moved_parked'));
  expect(getDisplayedTitles()).toEqual(['Cronos left Casa', 'Cronos moved']);
});

test('after a restart, only the records written meanwhile are displayed', async () => {
  await startApp();
  await setDocuments(createNotification('moved_parked'));
  Object.assign(phone.backend.documents, createNotification('zone_exit'));
  await restartApp();
  expect(getDisplayedTitles()).toEqual(['Cronos left Casa']);
});

test('at sign-in, only recent emergencies are displayed', async () => {
  await startApp({
    ...createNotification('zone_exit'),
    ...createNotification('tamper', { createdAt: Date.now() - DAY_MS }),
    ...createNotification('moved_parked'),
  });
  expect(getDisplayedTitles()).toEqual(['Cronos moved']);
});

test('a muted record is counted and not displayed', async () => {
  await startApp(createProfile({ notificationPreferences: { zones: false } }));
  await setDocuments(createNotification('zone_exit'));
  expect(getButton('Notifications, 1 unread')).toBeOnTheScreen();
  expect(getDisplayedTitles()).toEqual([]);
});

test('a tap opens the subject and marks the record read', async () => {
  await startApp({ ...createVehicle(), ...createNotification('moved_parked') });
  await runAction(() =>
    phone.emitters.press.emit(
      phone.localNotifications.display.mock.lastCall[0].payload,
    ),
  );
  expect(getButton('Report theft')).toBeOnTheScreen();
  expect(phone.backend.documents['notifications/moved_parked'].read).toBe(true);
});

describe('a new SOS', () => {
  beforeEach(async () => {
    await startApp();
    await pressButtons('Settings');
    await setDocuments(createNotification('sos'));
  });

  test('opens Incoming alert by itself', () => {
    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
  });

  test('is shown as over when its sender cancels', async () => {
    await setDocuments(createNotification('sos', { resolvedAt: Date.now() }));
    expect(screen.getByText('The alert is over')).toBeOnTheScreen();
  });
});

describe('a list of 40', () => {
  beforeEach(async () => {
    const notifications = Array.from({ length: 40 }, (_, index) =>
      createNotification(
        'zone_exit',
        { ts: Date.now() - index * HOUR_MS },
        `exit-${index}`,
      ),
    );
    await startApp(Object.assign({}, ...notifications));
    await pressButtons('Notifications, 40 unread');
  });

  test('is grouped by day', () => {
    expect(
      screen.getAllByRole('heading').map(heading => heading.props.children),
    ).toEqual(['Notifications', 'today', 'yesterday']);
  });

  test('loads a second page at its end', async () => {
    await runAction(() => fireEvent(screen.getByText('today'), 'endReached'));
    expect(
      [...phone.backend.queryListeners].map(({ spec }) => spec.limit),
    ).toContain(60);
  });

  test('is marked read beyond its first page', async () => {
    await pressButtons('Mark all read', 'Back');
    expect(getButton('Notifications')).toBeOnTheScreen();
  });
});
