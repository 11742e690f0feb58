import { expect } from '@playwright/test';
import { MINUTE_MS } from '../../contracts/time';
import { expireAlarmCommands } from '../../functions/src/alarm/commands';
import { getField, getText, pressButtons } from '../support/browser';
import { createUser, generateDigits, server, test } from './fixtures';

const PIN = '0427';

async function createOwner(panelPrefix = 'panel') {
  const owner = await createUser('Lucía', {
    subscriptions: [{ kind: 'home', status: 'active', country: 'AR' }],
    sites: [
      {
        panelId: `${panelPrefix}-${generateDigits()}`,
        name: 'Casa',
        timeZone: 'America/Argentina/Buenos_Aires',
      },
    ],
  });
  await owner.call('setAlarmPin', { siteId: owner.siteIds[0], pin: PIN });
  return owner;
}

async function submitPin(page, pin, buttonName) {
  await getField(page, 'PIN').fill(pin);
  await pressButtons(page, buttonName);
}

test('arming a panel that never confirms shows pending, then reverts with an error after 60 seconds', async ({
  openApp,
}) => {
  const page = await openApp(await createOwner('unresponsive'));
  await pressButtons(page, 'Casa', /^Arm$/);
  await submitPin(page, PIN, /^Arm$/);
  await expect(getText(page, 'Pending')).toBeVisible();
  await expireAlarmCommands(server, new Date(Date.now() + MINUTE_MS));
  await expect(getText(page, 'Disarmed')).toBeVisible();
  await expect(
    getText(page, /did not confirm within 60 seconds/),
  ).toBeVisible();
});

test('a guest sees and arms the site only between accepting and being revoked', async ({
  openApp,
}) => {
  const [owner, guest] = [await createOwner(), await createUser('Sofía')];
  const [ownerPage, guestPage] = [await openApp(owner), await openApp(guest)];
  await pressButtons(ownerPage, 'Casa', 'Guests', 'Invite a guest');
  await getField(ownerPage, 'E-mail or mobile number').fill(guest.email);
  await pressButtons(ownerPage, 'Send invite');
  await submitPin(ownerPage, PIN, 'Send invite');
  await expect(getText(guestPage, 'Lucía invited you')).toBeVisible();
  await expect(getText(guestPage, 'Alarm')).toBeHidden();

  await pressButtons(guestPage, 'Accept', 'Casa', /^Arm$/);
  await submitPin(guestPage, '2468', 'Continue');
  await submitPin(guestPage, '2468', /^Arm$/);
  await expect(getText(guestPage, 'Armed')).toBeVisible();

  await pressButtons(ownerPage, 'Done', 'Sofía', 'Revoke access');
  await expect(getText(guestPage, 'You no longer have access')).toBeVisible();
  await expect(
    guest.call('sendAlarmCommand', {
      siteId: owner.siteIds[0],
      action: 'arm',
      pin: '2468',
    }),
  ).rejects.toThrow('is not a site of the caller');
});

test('a schedule that disarms is saved with the PIN', async ({ openApp }) => {
  const page = await openApp(await createOwner());
  await pressButtons(page, 'Casa', 'Schedules', 'New schedule');
  await page.getByRole('radio', { name: 'Disarm' }).click();
  await getField(page, 'Time').fill('07:15');
  await pressButtons(page, 'Save');
  await submitPin(page, PIN, 'Save');
  await expect(getText(page, /^Disarms .* at 07:15$/)).toBeVisible();
});

test('a forgotten PIN is reset with an e-mailed code', async ({
  openApp,
  emails,
}) => {
  const owner = await createOwner();
  const page = await openApp(owner);
  await pressButtons(page, 'Casa', /^Arm$/, 'Forgot my PIN');
  await expect(getText(page, 'Check your e-mail')).toBeVisible();
  await getField(page, '6-digit code').fill(
    emails.find(({ to }) => to === owner.email).text.match(/\d{6}/)[0],
  );
  await pressButtons(page, 'Continue');
  await submitPin(page, '135790', 'Continue');
  await submitPin(page, '135790', /^Arm$/);
  await expect(getText(page, 'Armed')).toBeVisible();
});
