import { provisionAccount } from '../../../functions/src/accounts/provisionAccount';
import {
  createUser,
  database,
  expectRefusal,
  readDocument,
  readDocuments,
  readNotifications,
  server,
} from '../../support/testServer';
import {
  createVehicleOwner,
  setSubscriptionStatus,
} from '../../support/vehicles';

const site = {
  panelId: 'panel-1',
  name: 'Casa',
  timeZone: 'America/Argentina/Buenos_Aires',
};
const body = {
  email: 'ana@example.com',
  plan: 'premium',
  unlimitedTracking: true,
  subscriptions: [{ kind: 'auto', status: 'active', country: 'CL' }],
  sites: [site],
};

test('a new profile takes the country of its first subscription', async () => {
  const { userId } = await provisionAccount(server, body);
  expect(await readDocument(database.users.doc(userId))).toMatchObject({
    country: 'CL',
    plan: 'premium',
    unlimitedTracking: true,
  });
});

test('an existing profile keeps its name and country', async () => {
  await createUser('ana', { displayName: 'Ana', country: 'UY' });
  await provisionAccount(server, body);
  expect(await readDocument(database.users.doc('ana'))).toMatchObject({
    displayName: 'Ana',
    country: 'UY',
    plan: 'premium',
  });
});

test('a repeated request returns the same IDs', async () => {
  expect(await provisionAccount(server, body)).toEqual(
    await provisionAccount(server, body),
  );
});

test('a new site is disarmed', async () => {
  await provisionAccount(server, body);
  expect(await readDocuments(database.alarmSites)).toMatchObject([
    { state: 'disarmed' },
  ]);
});

test('a home subscription outside Argentina does not activate its site', async () => {
  await provisionAccount(server, {
    ...body,
    subscriptions: [{ kind: 'home', status: 'active', country: 'CL' }],
  });
  expect(await readDocuments(database.alarmSites)).toMatchObject([
    { subscriptionActive: false },
  ]);
});

test('a panel of another account is refused', async () => {
  await provisionAccount(server, body);
  await expectRefusal(
    provisionAccount(server, { ...body, email: 'other@example.com' }),
    'panel_already_linked',
  );
});

test.each([
  ['unlimitedTracking', { plan: 'basic' }],
  [
    'sites.0.timeZone "Mars/Olympus"',
    { sites: [{ ...site, timeZone: 'Mars/Olympus' }] },
  ],
  ['email "ana"', { email: 'ana' }],
])(
  'an invalid body names %s and creates nothing',
  async (expectedText, fields) => {
    await expect(
      provisionAccount(server, { ...body, ...fields }),
    ).rejects.toThrow(expectedText);
    expect(await readDocuments(database.users)).toEqual([]);
  },
);

test('a suspension notifies the user once', async () => {
  const owner = await createVehicleOwner();
  await setSubscriptionStatus(owner, 'auto', 'suspended');
  await setSubscriptionStatus(owner, 'auto', 'suspended');
  expect(await readNotifications(owner)).toMatchObject([
    { type: 'service_suspended' },
  ]);
});
