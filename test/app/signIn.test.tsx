import { screen } from '@testing-library/react-native';
import { SECOND_MS } from '../../contracts/time';
import { createProfile } from '../support/appDocuments';
import {
  advanceTime,
  fillField,
  phone,
  pressButtons,
  pressControl,
  startApp,
} from '../support/renderApp';

describe('signed out', () => {
  beforeEach(() => startApp({}, { userId: null }));

  async function submitEmail(email = ' Lucia@Example.com ') {
    await fillField('E-mail', email);
    await pressButtons('Send me a code');
  }

  test('an incomplete address is explained and not sent', async () => {
    await submitEmail('lucia@');
    expect(screen.getByText(/Enter a complete address/)).toBeOnTheScreen();
    expect(phone.backend.calls).toEqual([]);
  });

  test('an unreachable server offers a retry', async () => {
    phone.backend.refuseCalls('requestCode', 'network');
    await submitEmail();
    delete phone.backend.handlers.requestCode;
    await pressButtons('Retry');
    expect(screen.getByText('lucia@example.com')).toBeOnTheScreen();
  });

  test('a pasted code signs in without another tap', async () => {
    phone.backend.handlers.verifyCode = ({ code }) => ({
      token: code === '123456' ? 'lucia' : null,
    });
    await submitEmail();
    await fillField('6-digit code', '123 456');
    expect(screen.getByText('Hi, Lucía')).toBeOnTheScreen();
  });

  test.each([
    [
      'code_incorrect',
      { remainingAttemptCount: 4 },
      'Incorrect code. 4 attempts left.',
    ],
    ['code_expired', {}, 'The code has expired. Request a new one.'],
    ['code_locked', {}, 'Too many attempts with this code. Request a new one.'],
  ])('%s is explained', async (reason, details, expectedText) => {
    phone.backend.refuseCalls('verifyCode', reason, details);
    await submitEmail();
    await fillField('6-digit code', '123456');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a new code can be requested after 30 seconds', async () => {
    await submitEmail();
    expect(screen.queryByText('Send a new code')).toBeNull();
    await advanceTime(30 * SECOND_MS);
    await pressButtons('Send a new code');
    expect(phone.backend.getInputs('requestCode')).toHaveLength(2);
  });
});

describe('on the first sign-in', () => {
  beforeEach(async () => {
    await startApp(createProfile({ displayName: '' }), {
      permissions: { notifications: 'undetermined' },
    });
    await fillField('Name', ' Martín  Soto ');
    await pressControl('radio', 'Chile');
    await fillField('Mobile number', '9 1234 5678');
    await pressButtons('Continue');
  });

  test('the profile is saved in normalized form', () => {
    expect(phone.backend.documents['users/lucia']).toMatchObject({
      displayName: 'Martín Soto',
      country: 'CL',
      phone: '+56912345678',
    });
  });

  test('notification permission is requested only after its reason', async () => {
    expect(phone.permissions.requestPermission).not.toHaveBeenCalled();
    await pressButtons('Turn on notifications');
    expect(phone.permissions.requestPermission).toHaveBeenCalledWith(
      'notifications',
    );
  });
});
