import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '../../contracts/time';
import { createContact, createSession } from '../support/appDocuments';
import {
  advanceTime,
  emitLayout,
  emitPosition,
  getButton,
  isGpsRunning,
  phone,
  pressButtons,
  pressControl,
  restartApp,
  setDocuments,
  setOnline,
  startApp,
} from '../support/renderApp';

/** Every session that the app starts lasts 15 minutes. */
async function startAppWithContact(options) {
  await startApp(createContact(), options);
  const createHandler =
    kind =>
    ({ sessionId, shareLocation = true }) =>
      phone.backend.setDocuments(
        createSession(sessionId, { kind, shareLocation }),
      );
  Object.assign(phone.backend.handlers, {
    startTracking: createHandler('tracking'),
    startEscort: createHandler('escort'),
  });
}

describe('while tracking', () => {
  beforeEach(async () => {
    await startAppWithContact();
    await pressButtons(/Tracking/, 'Start sharing');
  });

  /** Emits a fix every 5 seconds for a minute, and returns the second of each upload. */
  async function getUploadSeconds(speedKmh) {
    const startMs = Date.now();
    const uploadSeconds = [];
    phone.backend.setDocument.mockImplementation(async () =>
      uploadSeconds.push((Date.now() - startMs) / SECOND_MS),
    );
    for (let seconds = 0; seconds <= 60; seconds += 5) {
      await emitPosition((seconds * speedKmh) / 3.6, speedKmh);
      await advanceTime(5 * SECOND_MS);
    }
    return uploadSeconds;
  }

  test('a moving phone uploads every 15 seconds', async () => {
    expect(await getUploadSeconds(5)).toEqual([0, 15, 30, 45, 60]);
  });

  test('a still phone uploads every 60 seconds', async () => {
    expect(await getUploadSeconds(0)).toEqual([0, 60]);
  });

  test('at most one write is in flight', async () => {
    phone.backend.setDocument.mockReturnValue(new Promise(() => {}));
    await emitPosition(0, 5);
    await advanceTime(MINUTE_MS);
    await emitPosition(100, 5);
    expect(phone.backend.setDocument).toHaveBeenCalledTimes(1);
  });

  test('uploads continue with no screen mounted', async () => {
    screen.unmount();
    await emitPosition();
    expect(phone.backend.setDocument).toHaveBeenCalledTimes(1);
  });

  test('GPS and background execution stop at the end, without the server', async () => {
    await emitPosition();
    await setOnline(false);
    expect(phone.backgroundExecution.tasks.sharing).toMatchObject({
      usesLocation: true,
    });
    await advanceTime(15 * MINUTE_MS);
    expect([isGpsRunning(), phone.backgroundExecution.tasks.sharing]).toEqual([
      false,
      null,
    ]);
  });

  test('a fix after the end is not uploaded, even if the timer has stalled', async () => {
    screen.unmount();
    jest.setSystemTime(Date.now() + 15 * MINUTE_MS);
    await emitPosition();
    expect([isGpsRunning(), phone.backend.setDocument.mock.calls]).toEqual([
      false,
      [],
    ]);
  });

  test('uploads resume after a restart', async () => {
    await restartApp();
    await emitPosition();
    expect(phone.backend.setDocument).toHaveBeenCalledTimes(1);
  });

  test('stopping offline stops GPS at once, and reaches the server after a restart', async () => {
    await emitPosition();
    await setOnline(false);
    await pressButtons('Stop sharing');
    expect(isGpsRunning()).toBe(false);
    await restartApp();
    expect([
      isGpsRunning(),
      phone.backend.getInputs('endShareSession').length,
    ]).toEqual([false, 1]);
  });

  test('signing out warns first, then ends the session as cancelled', async () => {
    await pressButtons('Back', 'Settings', 'Sign out');
    expect(
      screen.getByText(/is still running and will be cancelled/),
    ).toBeOnTheScreen();
    await pressButtons('Sign out');
    expect(phone.backend.getInputs('endShareSession')).toMatchObject([
      { endReason: 'cancelled' },
    ]);
  });
});

test("a session started on the user's other phone does not use this phone's GPS", async () => {
  await startApp(createSession('other-phone'));
  expect(screen.getByText('Sharing your location')).toBeOnTheScreen();
  expect(isGpsRunning()).toBe(false);
});

describe('location permission', () => {
  test('when denied, tracking is disabled with a link to settings', async () => {
    await startAppWithContact({ permissions: { location: 'denied' } });
    await pressButtons(/Tracking/, 'Open settings');
    expect(getButton('Start sharing')).toBeDisabled();
    expect(phone.permissions.openSettings).toHaveBeenCalled();
  });

  test('is requested after its reason, and a foreground-only session says that it may pause', async () => {
    await startAppWithContact({ permissions: { location: 'undetermined' } });
    await pressButtons(/Tracking/, 'Start sharing');
    expect(phone.permissions.requestPermission).not.toHaveBeenCalled();
    phone.permissions.statuses.location = 'foreground';
    await pressButtons('Continue');
    expect(phone.permissions.requestPermission.mock.calls).toEqual([
      ['location'],
      ['backgroundLocation'],
    ]);
    expect([
      getButton('Stop sharing'),
      screen.getByText(/may pause/),
    ]).not.toContain(undefined);
  });
});

describe('an escort', () => {
  beforeEach(async () => {
    await startAppWithContact();
    await pressButtons(/Escort/);
  });

  test('with location off never starts GPS', async () => {
    await pressControl('switch', 'Share my location');
    await pressButtons('Start escort');
    expect(getButton('I arrived')).toBeOnTheScreen();
    expect(isGpsRunning()).toBe(false);
  });

  test('schedules a reminder 2 minutes before its end', async () => {
    await pressButtons('Start escort');
    expect(phone.localNotifications.schedule).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Have you arrived?' }),
      Date.now() + 13 * MINUTE_MS,
    );
  });

  test('cancels its reminder on arrival', async () => {
    await pressButtons('Start escort');
    phone.localNotifications.unschedule.mockClear();
    await pressButtons('I arrived');
    expect(phone.localNotifications.unschedule).toHaveBeenCalledWith(
      'escort-reminder',
    );
  });

  test('prompts at expiry from any screen, and "I\'m fine" ends it as arrived', async () => {
    await pressButtons('Start escort', 'Back');
    await advanceTime(15 * MINUTE_MS);
    await pressButtons("I'm fine");
    expect(phone.backend.getInputs('endShareSession')).toMatchObject([
      { endReason: 'arrived' },
    ]);
  });
});

describe("a contact's session", () => {
  const fields = {
    userId: 'sofia',
    userName: 'Sofía',
    recipientIds: ['lucia'],
    viewerIds: ['lucia'],
  };

  beforeEach(async () => {
    const point = {
      lat: -34.6,
      lng: -58.4,
      accuracyM: 9,
      ts: Date.now() - MINUTE_MS,
    };
    await startApp({
      ...createSession('live', fields),
      'shareSessions/live/livePoints/latest': point,
    });
    await emitLayout();
  });

  test("opens to a map with the position's age", async () => {
    await pressButtons(/Sofía/);
    expect(
      screen.getByText('Updated 1 min ago · accurate to 9 m'),
    ).toBeOnTheScreen();
  });

  test('counts down without re-rendering its map', async () => {
    phone.maps.Snapshot.mockClear();
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('14 min left')).toBeOnTheScreen();
    expect(phone.maps.Snapshot).not.toHaveBeenCalled();
  });

  test('disappears at its end while offline', async () => {
    await setOnline(false);
    await advanceTime(15 * MINUTE_MS);
    expect(screen.queryByText('Sofía')).toBeNull();
  });

  test('loses its live point listener when the user stops being a viewer', async () => {
    await setDocuments(
      createSession('live', { ...fields, kind: 'escort', viewerIds: [] }),
    );
    expect(
      [...phone.backend.queryListeners].map(({ spec }) => spec.documentId),
    ).not.toContain('latest');
  });
});
