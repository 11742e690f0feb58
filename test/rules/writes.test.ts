import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  clients,
  DOCUMENTS,
  getAllowedRoles,
  LIVE_POINT,
  SERVER_ONLY_PATHS,
} from './fixture';

const SERVER_WRITTEN_PATHS = [
  'subscriptions/owner_auto',
  'vehicles/car',
  'vehicles/car/trips/recent',
  'vehicles/car/fixChunks/recent',
  'vehicles/car/maintenanceItems/oil',
  'alarmSites/site',
  'alarmSites/site/events/recent',
  'alarmSites/site/schedules/night',
  'siteGuests/pending',
  'contacts/pending',
  'shareSessions/active',
  'sosAlerts/alert',
  ...SERVER_ONLY_PATHS,
];

describe.each([
  ...SERVER_WRITTEN_PATHS,
  'users/owner',
  'notifications/sos',
  'shareSessions/active/livePoints/latest',
])('%s', path => {
  test('cannot be copied to a new document', async () => {
    expect(
      await getAllowedRoles(client =>
        client.doc(`${path}-copy`).set(DOCUMENTS[path]),
      ),
    ).toEqual([]);
  });

  test('cannot be deleted', async () => {
    expect(await getAllowedRoles(client => client.doc(path).delete())).toEqual(
      [],
    );
  });
});

test.each(SERVER_WRITTEN_PATHS)('%s cannot be updated', async path => {
  expect(
    await getAllowedRoles(client =>
      client.doc(path).update({ status: 'active' }),
    ),
  ).toEqual([]);
});

describe('a profile', () => {
  test('is updated only by its owner', async () => {
    const fields = {
      displayName: 'Lucía Ferrari',
      phone: '+56912345678',
      country: 'CL',
      language: 'en',
      notificationPreferences: { zones: false, theft: true },
    };
    expect(
      await getAllowedRoles(client => client.doc('users/owner').update(fields)),
    ).toEqual(['owner']);
  });

  test('can have its phone number cleared', async () => {
    await assertSucceeds(
      clients.owner.doc('users/owner').update({ phone: null }),
    );
  });

  test.each([
    { plan: 'premium' },
    { unlimitedTracking: true },
    { email: 'pending@example.com' },
    { role: 'admin' },
    { displayName: ' ' },
    { displayName: 'x'.repeat(61) },
    { displayName: 'Ana\nBcc' },
    { displayName: 5 },
    { phone: '123' },
    { country: 'BR' },
    { language: 'pt' },
    { notificationPreferences: { sos: false } },
    { notificationPreferences: { zones: 'no' } },
    { notificationPreferences: 'none' },
  ])('refuses %j from its owner', async fields => {
    await assertFails(clients.owner.doc('users/owner').update(fields));
  });

  test('cannot be recreated with the token of a deleted account', async () => {
    await assertFails(
      clients.deleted.doc('users/deleted').set(DOCUMENTS['users/owner']),
    );
  });
});

describe('a live point', () => {
  test.each([
    ['withoutPoint', ['owner']],
    ['active', ['owner']],
    ['unlimited', ['owner']],
    ['pastEnd', []],
    ['ended', []],
    ['locationOff', []],
  ])(
    'of session %s is writable by exactly %j',
    async (sessionId, expectedRoles) => {
      expect(
        await getAllowedRoles(client =>
          client
            .doc(`shareSessions/${sessionId}/livePoints/latest`)
            .set(LIVE_POINT),
        ),
      ).toEqual(expectedRoles);
    },
  );

  test.each([
    { lat: 91 },
    { lng: -181 },
    { lat: '0' },
    { accuracyM: -1 },
    { ts: 'now' },
    { note: 'text' },
  ])('refuses %j', async fields => {
    await assertFails(
      clients.owner
        .doc('shareSessions/active/livePoints/latest')
        .set({ ...LIVE_POINT, ...fields }),
    );
  });
});

describe('a notification', () => {
  test('is marked read only by its recipient', async () => {
    expect(
      await getAllowedRoles(client =>
        client.doc('notifications/sos').update({ read: true }),
      ),
    ).toEqual(['viewer']);
  });

  test.each([{ read: 'yes' }, { userId: 'unrelated' }, { position: null }])(
    'refuses %j from its recipient',
    async fields => {
      await assertFails(clients.viewer.doc('notifications/sos').update(fields));
    },
  );
});
