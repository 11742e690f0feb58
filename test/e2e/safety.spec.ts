import { expect } from '@playwright/test';
import { MINUTE_MS } from '../../contracts/time';
import { addContact } from '../../dev/seed/accounts';
import { expireShareSessions } from '../../functions/src/sharing/expireShareSessions';
import {
  beginSosHold,
  getButton,
  getField,
  getText,
  pressButtons,
} from '../support/browser';
import {
  blockServer,
  createUser,
  server,
  test,
  waitUntilStored,
} from './fixtures';

let owner;
let contact;

test.beforeEach(async () => {
  [owner, contact] = [await createUser('Lucía'), await createUser('Sofía')];
});

/** Authorizes the contact, then opens the app of each user. */
async function openLinkedApps(openApp, ownerQueryString) {
  await addContact(owner, contact);
  return {
    ownerPage: await openApp(owner, ownerQueryString),
    contactPage: await openApp(contact),
  };
}

async function startTracking(page) {
  await pressButtons(page, 'Tracking');
  await page.getByRole('radio', { name: '15' }).click();
  await pressButtons(page, 'Start sharing');
  await expect(getButton(page, 'Stop sharing')).toBeVisible();
}

async function countSosNotifications() {
  return (
    await server.database.notifications.where('userId', '==', contact.id).get()
  ).docs.filter(snapshot => snapshot.data().type === 'sos').length;
}

test('an authorized contact sees 15 minutes of tracking on Home, and nothing after it', async ({
  openApp,
}) => {
  const { ownerPage, contactPage } = await openLinkedApps(openApp);
  await startTracking(ownerPage);
  await pressButtons(contactPage, /Lucía.*15 min left/);
  await expect(contactPage.getByRole('img', { name: 'Lucía' })).toBeVisible();

  await expireShareSessions(server, new Date(Date.now() + 15 * MINUTE_MS));
  await expect(getText(contactPage, 'No longer sharing')).toBeVisible();
  const sessions = await server.database.shareSessions
    .where('userId', '==', owner.id)
    .get();
  expect(sessions.docs.map(session => session.data().status)).toEqual([
    'expired',
  ]);
});

test('Unlimited is offered on the premium plan and not on the basic one', async ({
  openApp,
}) => {
  const [basicPage, premiumPage] = [
    await openApp(owner),
    await openApp(await createUser('Ana', { plan: 'premium' })),
  ];
  await pressButtons(basicPage, 'Tracking');
  await pressButtons(premiumPage, 'Tracking');
  await expect(getText(premiumPage, 'Unlimited')).toBeVisible();
  await expect(basicPage.getByRole('radio')).toHaveText([
    '15min',
    '30min',
    '1hour',
    '2hours',
  ]);
});

test('a contact who is not authorized sees no live position until accepting', async ({
  openApp,
}) => {
  await owner.call('inviteContact', {
    invitee: contact.email,
    canSeeLocation: true,
  });
  await startTracking(await openApp(owner));
  const contactPage = await openApp(contact);
  await expect(getText(contactPage, 'Lucía invited you')).toBeVisible();
  await expect(getText(contactPage, 'Live')).toBeHidden();
  await pressButtons(contactPage, 'Accept', 'Not now');
  await expect(getText(contactPage, 'Live')).toBeVisible();
});

test('clearing the location flag hides a position that is on screen', async ({
  openApp,
}) => {
  const { ownerPage, contactPage } = await openLinkedApps(openApp);
  await startTracking(ownerPage);
  await pressButtons(contactPage, /Lucía.*min left/);
  await expect(contactPage.getByRole('img', { name: 'Lucía' })).toBeVisible();
  await pressButtons(ownerPage, 'Sofía can see you');
  await ownerPage.getByRole('switch').click();
  await expect(getText(contactPage, 'No longer sharing')).toBeVisible();
});

test('a phone invite is accepted with its code and returned', async ({
  openApp,
}) => {
  const [ownerPage, contactPage] = [
    await openApp(owner),
    await openApp(contact),
  ];
  await pressButtons(ownerPage, 'Invite someone');
  await getField(ownerPage, 'E-mail or mobile number').fill('011 15 2345-6789');
  await pressButtons(ownerPage, 'Send invite');
  await pressButtons(contactPage, 'I have an invite code');
  await getField(contactPage, 'Code').fill(
    await getText(ownerPage, /^\w{5}-\w{5}$/).textContent(),
  );
  await pressButtons(contactPage, 'Accept invite', 'Send invite');
  await pressButtons(ownerPage, 'Done');
  await expect(getText(ownerPage, 'Sofía invited you')).toBeVisible();
});

test('an SOS held in airplane mode is queued and arrives when the connection returns', async ({
  openApp,
}) => {
  const { ownerPage, contactPage } = await openLinkedApps(openApp);
  await ownerPage.context().setOffline(true);
  await beginSosHold(ownerPage);
  await expect(getButton(ownerPage, 'Call Sofía')).toBeVisible();
  await ownerPage.mouse.up();
  expect(await countSosNotifications()).toBe(0);

  await ownerPage.context().setOffline(false);
  await expect(contactPage.getByRole('img', { name: 'Lucía' })).toBeVisible();
  await pressButtons(contactPage, "I'm on my way");
  await expect(
    getText(ownerPage, 'Sofía received it and is on the way.'),
  ).toBeVisible();
});

test('an SOS from an offline cold start without location permission survives a restart and arrives once', async ({
  openApp,
}) => {
  const { ownerPage, contactPage } = await openLinkedApps(
    openApp,
    '&deny=location',
  );
  await waitUntilStored(ownerPage, 'Sofía');
  const unblockServer = await blockServer(ownerPage);
  await ownerPage.reload();
  await beginSosHold(ownerPage);
  await expect(getButton(ownerPage, 'Cancel SOS')).toBeVisible();
  await ownerPage.reload();
  await expect(getButton(ownerPage, 'Cancel SOS')).toBeVisible();

  await unblockServer();
  await expect(getText(ownerPage, 'SOS sent')).toBeVisible();
  await expect(getText(contactPage, 'Location unavailable')).toBeVisible();
  expect(await countSosNotifications()).toBe(1);
});

test('an expired escort alerts the contact until the user answers', async ({
  openApp,
}) => {
  const { ownerPage, contactPage } = await openLinkedApps(openApp);
  await pressButtons(
    ownerPage,
    'Escort',
    'Start escort',
    'Extend',
    'Extend until',
  );
  await expect(getButton(contactPage, /35 min left/)).toBeVisible();
  await expireShareSessions(server, new Date(Date.now() + 35 * MINUTE_MS));
  await pressButtons(contactPage, 'Lucía has not checked in');
  await pressButtons(ownerPage, "I'm fine");
  await expect(getText(contactPage, 'The alert is over')).toBeVisible();
});
