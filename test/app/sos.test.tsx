import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '../../contracts/time';
import { createContact, createProfile } from '../support/appDocuments';
import {
  advanceTime,
  emitPosition,
  getButton,
  isGpsRunning,
  phone,
  pressButtons,
  restartApp,
  runAction,
  setOnline,
  startApp,
} from '../support/renderApp';
import { getPosition } from '../support/routes';

function fireSosEvent(eventName) {
  return runAction(() => fireEvent(getButton(/^SOS\./), eventName));
}

async function holdSos() {
  await fireSosEvent('pressIn');
  await advanceTime(3 * SECOND_MS);
}

describe('with a contact', () => {
  beforeEach(() => startApp(createContact()));

  test('a hold released before 3 seconds sends nothing and stops GPS', async () => {
    await fireSosEvent('pressIn');
    await advanceTime(2900);
    expect(isGpsRunning()).toBe(true);
    await fireSosEvent('pressOut');
    await advanceTime(MINUTE_MS);
    expect([phone.backend.getInputs('sendSos'), isGpsRunning()]).toEqual([
      [],
      false,
    ]);
  });

  test('a screen reader sends without the hold', async () => {
    await fireSosEvent('accessibilityAction');
    await pressButtons('Send SOS');
    expect(screen.getByText('SOS sent')).toBeOnTheScreen();
  });

  test.each([
    [116, true],
    [117, false],
  ])(
    'a fix from %i s before the hold began is included: %s',
    async (ageSeconds, isIncluded) => {
      await emitPosition();
      await advanceTime(ageSeconds * SECOND_MS);
      await holdSos();
      expect(
        phone.backend
          .getInputs('sendSos')
          .map(({ position }) => position !== null),
      ).toEqual([isIncluded]);
    },
  );

  test('the first fix after an alert without a position is attached, and GPS stops', async () => {
    await holdSos();
    await emitPosition(50);
    expect(phone.backend.getInputs('updateSosPosition')).toMatchObject([
      { position: getPosition(50) },
    ]);
    expect(isGpsRunning()).toBe(false);
  });

  test('GPS stops after 2 minutes without a fix', async () => {
    await holdSos();
    await advanceTime(2 * MINUTE_MS);
    expect(isGpsRunning()).toBe(false);
  });

  test('the screen does not say "sent" before the server does', async () => {
    phone.backend.handlers.sendSos = () => new Promise(() => {});
    await holdSos();
    expect(screen.getByText('Sending your SOS')).toBeOnTheScreen();
  });

  test('a lost response is retried every 10 seconds with the same input', async () => {
    phone.backend.refuseCalls('sendSos', 'network');
    await holdSos();
    await advanceTime(20 * SECOND_MS);
    const [firstInput, ...retryInputs] = phone.backend.getInputs('sendSos');
    expect(retryInputs).toEqual([firstInput, firstInput]);
  });

  test('a position is still attached after a lost response and a restart', async () => {
    phone.backend.refuseCalls('sendSos', 'network');
    await holdSos();
    await emitPosition(50);
    await restartApp();
    expect(phone.backend.getInputs('updateSosPosition')).toMatchObject([
      { position: getPosition(50) },
    ]);
  });

  test('one tap cancels within 5 seconds', async () => {
    await holdSos();
    await pressButtons(/it was a mistake/);
    expect(phone.backend.getInputs('cancelSos')).toEqual([
      { alertId: phone.backend.getInputs('sendSos')[0].alertId },
    ]);
  });

  test('"I\'m safe" cancels every alert that is still active', async () => {
    await holdSos();
    await pressButtons('Back');
    await holdSos();
    await advanceTime(5 * SECOND_MS);
    await pressButtons("I'm safe", 'Cancel SOS');
    expect(phone.backend.getInputs('cancelSos')).toHaveLength(2);
  });
});

describe('queued offline', () => {
  let holdTime;

  beforeEach(async () => {
    await startApp(createContact());
    await restartApp({ isOnline: false });
    await holdSos();
    holdTime = new Date().toISOString();
  });

  test('it offers a call to each contact', async () => {
    await pressButtons('Call Sofía');
    expect(phone.system.dialNumber).toHaveBeenCalledWith('+5491100000002');
  });

  test('it holds background execution', () => {
    expect(phone.backgroundExecution.tasks.sos).toMatchObject({
      usesLocation: true,
    });
  });

  test('it is sent as soon as the connection returns', async () => {
    await setOnline(true);
    expect(screen.getByText('SOS sent')).toBeOnTheScreen();
  });

  test('a position found while it waits is sent with it', async () => {
    await emitPosition(50);
    await setOnline(true);
    expect(phone.backend.getInputs('sendSos')).toMatchObject([
      { position: getPosition(50) },
    ]);
  });

  test('it survives a restart and is sent once, with its original time and first position', async () => {
    await emitPosition(50);
    await emitPosition(900);
    await restartApp();
    await advanceTime(MINUTE_MS);
    expect(phone.backend.getInputs('sendSos')).toMatchObject([
      { ts: holdTime, position: getPosition(50) },
    ]);
  });

  test('once cancelled, only the cancel reaches the server', async () => {
    await pressButtons('Cancel SOS');
    await setOnline(true);
    expect([
      phone.backend.getInputs('sendSos').length,
      phone.backend.getInputs('cancelSos').length,
    ]).toEqual([0, 1]);
  });
});

test('a phone that cannot retry in the background is told to keep Tero open', async () => {
  await startApp(
    {},
    { canRunWithoutLocation: false, permissions: { location: 'denied' } },
  );
  await setOnline(false);
  await holdSos();
  expect(screen.getByText(/^Keep Tero open/)).toBeOnTheScreen();
});

test.each([
  ['AR', '911'],
  ['CL', '133'],
  ['UY', '911'],
])('a failed SOS in %s offers %s', async (country, phoneNumber) => {
  await startApp(createProfile({ country }));
  phone.backend.handlers.sendSos = () => ({ status: 'failed' });
  await holdSos();
  expect(screen.getByText('We could not send your SOS')).toBeOnTheScreen();
  expect(getButton(`Call ${phoneNumber}`)).toBeEnabled();
});
