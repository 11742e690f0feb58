import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '../../contracts/time';
import { createProfile, createSite } from '../support/appDocuments';
import {
  advanceTime,
  fillField,
  getButton,
  phone,
  pressButtons,
  readStoredText,
  setDocuments,
  setOnline,
  startApp,
} from '../support/renderApp';

async function openSite(fields) {
  await startApp(createSite(fields));
  await pressButtons(/Casa/);
}

async function submitPin(pin, buttonName) {
  await fillField('PIN', pin);
  await pressButtons(buttonName);
}

test.each([
  [
    'outside Argentina',
    () => ({ ...createSite(), ...createProfile({ country: 'UY' }) }),
  ],
  ['while suspended', () => createSite({ subscriptionActive: false })],
])('Home has no alarm section %s', async (_description, createDocuments) => {
  await startApp(createDocuments());
  expect(screen.getByText('Personal safety')).toBeOnTheScreen();
  expect(screen.queryByText('Alarm')).toBeNull();
});

test('a guest invite seen from another country says where the alarm is shown', async () => {
  const invite = {
    invitee: 'lucia@example.com',
    status: 'pending',
    ownerName: 'Ana',
    siteName: 'Casa',
  };
  await startApp({
    ...createProfile({ country: 'CL' }),
    'siteGuests/invite': invite,
  });
  expect(
    screen.getByText(/only when your country is Argentina/),
  ).toBeOnTheScreen();
});

describe('after arming with the PIN', () => {
  beforeEach(async () => {
    await openSite();
    await pressButtons('Arm');
    await submitPin('042713', 'Arm');
  });

  test('the site is not shown as armed before the panel confirms', () => {
    expect(phone.backend.getInputs('sendAlarmCommand')).toEqual([
      { siteId: 'site', action: 'arm', pin: '042713' },
    ]);
    expect(screen.queryByText('Armed')).toBeNull();
  });

  test('the PIN field is empty for Disarm', async () => {
    await setDocuments(createSite({ state: 'armed' }));
    await pressButtons('Disarm');
    expect(screen.getByLabelText('PIN')).toHaveDisplayValue('');
  });

  test('the PIN is not stored', async () => {
    expect(await readStoredText()).not.toContain('042713');
  });
});

test.each([
  [
    'pin_incorrect',
    { remainingAttemptCount: 1 },
    'Incorrect PIN. 1 attempt left.',
  ],
  [
    'pin_locked',
    { retryAfterSeconds: 900 },
    'PIN locked. Try again in 15 min.',
  ],
  ['command_refused', {}, /^The panel refused/],
])('%s is explained', async (reason, details, expectedText) => {
  await openSite();
  phone.backend.refuseCalls('sendAlarmCommand', reason, details);
  await pressButtons('Arm');
  await submitPin('9999', 'Arm');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a first PIN whose confirmation differs is not saved', async () => {
  await openSite({ memberIdsWithPin: [] });
  await pressButtons('Arm');
  await submitPin('1234', 'Continue');
  await submitPin('1243', 'Arm');
  expect(screen.getByText(/do not match/)).toBeOnTheScreen();
  expect(phone.backend.getInputs('setAlarmPin')).toEqual([]);
});

test('changing the PIN sends the current one', async () => {
  await openSite();
  await pressButtons('Change my PIN');
  await submitPin('0427', 'Continue');
  await submitPin('1357', 'Continue');
  await submitPin('1357', 'Save');
  expect(phone.backend.getInputs('setAlarmPin')).toEqual([
    { siteId: 'site', pin: '1357', currentPin: '0427' },
  ]);
});

test('a pending command counts down and disables both actions', async () => {
  await openSite({
    state: 'pending',
    pendingCommand: { action: 'arm', expiresAt: Date.now() + MINUTE_MS },
  });
  await advanceTime(18 * SECOND_MS);
  expect(screen.getByText(/0:42/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(2);
});

test('arming is blocked offline', async () => {
  await openSite();
  await setOnline(false);
  expect(getButton('Arm')).toBeDisabled();
});

test('a guest has the history, and no schedules or guests', async () => {
  await openSite({ ownerId: 'ana' });
  expect(
    ['History', 'Schedules', 'Guests'].filter(title =>
      screen.queryByText(title),
    ),
  ).toEqual(['History']);
});
