import { screen } from '@testing-library/react-native';
import { createProfile } from '../support/appDocuments';
import {
  phone,
  pressButtons,
  pressControl,
  startApp,
} from '../support/renderApp';

test.each([
  ['AR', 'Agregá tu primer contacto'],
  ['UY', 'Agregá tu primer contacto'],
  ['CL', 'Agrega tu primer contacto'],
])('Spanish in %s reads "%s"', async (country, expectedText) => {
  await startApp(createProfile({ country }), { deviceLocale: 'es-419' });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a chosen language is saved to the profile for the server's messages", async () => {
  await startApp();
  await pressButtons('Settings', /Language/);
  await pressControl('radio', 'Español');
  expect(phone.backend.documents['users/lucia'].language).toBe('es');
});

test('a notification toggle is saved to the profile', async () => {
  await startApp();
  await pressButtons('Settings', 'Notifications');
  await pressControl('switch', 'Safe zones');
  expect(
    phone.backend.documents['users/lucia'].notificationPreferences,
  ).toEqual({ zones: false });
});

test('Instant alerts runs by default and can be switched off', async () => {
  await startApp();
  expect(phone.backgroundExecution.tasks.instantAlerts).toMatchObject({
    usesLocation: false,
  });
  await pressButtons('Settings', 'Notifications');
  await pressControl('switch', 'Instant alerts');
  expect(phone.backgroundExecution.tasks.instantAlerts).toBeNull();
});

test('an iPhone is told that a closed app gets e-mail only', async () => {
  await startApp({}, { canRunWithoutLocation: false });
  await pressButtons('Settings', 'Notifications');
  expect(screen.getByText(/While Tero is closed.*by e-mail/)).toBeOnTheScreen();
});

test('signing out removes the token that was registered', async () => {
  await startApp();
  await pressButtons('Settings', 'Sign out', 'Sign out');
  const [{ token }] = phone.backend.getInputs('registerPushToken');
  expect(phone.backend.getInputs('unregisterPushToken')).toEqual([{ token }]);
});
