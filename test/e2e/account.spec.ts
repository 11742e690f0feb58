import { expect } from '@playwright/test';
import { addContact } from '../../dev/seed/accounts';
import { postWebhook } from '../../dev/simulator/operatorClient';
import { getButton, getField, getText, pressButtons } from '../support/browser';
import {
  blockServer,
  createUser,
  generateDigits,
  test,
  waitUntilStored,
} from './fixtures';

test('a new Chilean account with a vehicle service sees vehicle and safety cards and no alarm', async ({
  page,
  emails,
}) => {
  const email = `new${generateDigits()}@example.com`;
  await postWebhook('provisionAccount', {
    email,
    plan: 'basic',
    unlimitedTracking: false,
    subscriptions: [{ kind: 'auto', status: 'active', country: 'CL' }],
  });
  await page.goto('/');
  await getField(page, 'E-mail').fill(email.toUpperCase());
  await pressButtons(page, 'Send me a code');
  await expect(getText(page, 'Check your e-mail')).toBeVisible();
  await getField(page, '6-digit code').fill(
    emails
      .find(({ to }) => to === email)
      .text.match(/(\d{3})(\d{3})/)
      .slice(1)
      .join(' '),
  );
  await getField(page, 'Name').fill('Martín');
  await getField(page, 'Mobile number').fill('9 1234 5678');
  await pressButtons(page, 'Continue', 'Turn on notifications');

  await expect(getText(page, 'Vehicles')).toBeVisible();
  await expect(getText(page, 'Personal safety')).toBeVisible();
  await expect(getText(page, 'Add your first contact')).toBeVisible();
  await expect(getText(page, 'Alarm')).toBeHidden();
});

test('the user stays signed in across a restart without a connection', async ({
  openApp,
}) => {
  const page = await openApp(await createUser('Lucía'));
  await waitUntilStored(page, 'Lucía');
  await blockServer(page);
  await page.reload();
  await expect(getText(page, 'Hi, Lucía')).toBeVisible();
  await expect(getText(page, /^Offline\. Last updated/)).toBeVisible();
});

test('a chosen language applies at once and survives a restart', async ({
  openApp,
}) => {
  const page = await openApp(await createUser('Lucía'));
  await pressButtons(page, 'Settings', 'Language');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(getText(page, 'Ajustes')).toBeVisible();
  await page.reload();
  await expect(getText(page, 'Agregá tu primer contacto')).toBeVisible();
});

test("a new name reaches another user's contact list", async ({ openApp }) => {
  const [owner, contact] = [
    await createUser('Lucía'),
    await createUser('Sofía'),
  ];
  await addContact(owner, contact);
  const [ownerPage, contactPage] = [
    await openApp(owner),
    await openApp(contact),
  ];
  await pressButtons(contactPage, 'Settings', 'Sofía');
  await getField(contactPage, 'Name').fill('Sofi R.');
  await pressButtons(contactPage, 'Save');
  await pressButtons(ownerPage, 'Contacts');
  await expect(getText(ownerPage, 'Sofi R.')).toBeVisible();
});

test('deleting the account signs out and erases it from the phone', async ({
  openApp,
}) => {
  const page = await openApp(await createUser('Lucía'));
  await waitUntilStored(page, 'Lucía');
  await pressButtons(page, 'Settings', 'Delete my account');
  await expect(getText(page, 'This is deleted for good:')).toBeVisible();
  await pressButtons(page, 'Delete my account', 'Yes, delete everything');
  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Lucía');
});
