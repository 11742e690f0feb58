import { getAllowedRoles, getDaysAgo, SERVER_ONLY_PATHS } from './fixture';

test.each([
  ['users/owner', ['owner']],
  ['subscriptions/owner_auto', ['owner']],
  ['vehicles/car', ['owner']],
  ['vehicles/car/trips/recent', ['owner']],
  ['vehicles/car/trips/old', []],
  ['vehicles/car/fixChunks/recent', ['owner']],
  ['vehicles/car/fixChunks/old', []],
  ['vehicles/car/maintenanceItems/oil', ['owner']],
  ['vehicles/ofDeletedUser', []],
  ['alarmSites/site', ['owner', 'guest']],
  ['alarmSites/site/events/recent', ['owner', 'guest']],
  ['alarmSites/site/events/old', []],
  ['alarmSites/site/schedules/night', ['owner']],
  ['siteGuests/accepted', ['owner', 'guest']],
  ['siteGuests/pending', ['owner', 'pending']],
  ['contacts/authorized', ['owner', 'viewer']],
  ['contacts/pending', ['owner', 'pending']],
  ['contacts/byPhone', ['owner']],
  ['shareSessions/active', ['owner', 'viewer', 'recipient']],
  ['shareSessions/active/livePoints/latest', ['owner', 'viewer']],
  ['shareSessions/unlimited/livePoints/latest', ['owner', 'viewer']],
  ['shareSessions/pastEnd/livePoints/latest', []],
  ['shareSessions/ended/livePoints/latest', []],
  ['shareSessions/locationOff/livePoints/latest', []],
  ['sosAlerts/alert', ['owner']],
  ['notifications/sos', ['viewer']],
  ...SERVER_ONLY_PATHS.map(path => [path, []]),
])('%s is readable by exactly %j', async (path, expectedRoles) => {
  expect(await getAllowedRoles(client => client.doc(path).get())).toEqual(
    expectedRoles,
  );
});

test.each([
  ['vehicles', [['ownerId', '==', 'owner']], ['owner']],
  ['vehicles/car/trips', [['startAt', '>=', getDaysAgo(29.9)]], ['owner']],
  ['vehicles/car/trips', [['startAt', '>=', getDaysAgo(30.1)]], []],
  ['vehicles/car/fixChunks', [], []],
  ['alarmSites', [['memberIds', 'array-contains', 'guest']], ['guest']],
  [
    'alarmSites/site/events',
    [['ts', '>=', getDaysAgo(89.9)]],
    ['owner', 'guest'],
  ],
  ['alarmSites/site/events', [['ts', '>=', getDaysAgo(90.1)]], []],
  [
    'contacts',
    [
      ['invitee', '==', 'pending@example.com'],
      ['status', '==', 'pending'],
    ],
    ['pending'],
  ],
  ['shareSessions', [['recipientIds', 'array-contains', 'viewer']], ['viewer']],
  ['shareSessions/active/livePoints', [], []],
  ['notifications', [['userId', '==', 'viewer']], ['viewer']],
])(
  'a query on %s with %j is allowed for exactly %j',
  async (path, filters, expectedRoles) => {
    const runQuery = client =>
      filters
        .reduce(
          (query, filter) => query.where(...filter),
          client.collection(path),
        )
        .get();
    expect(await getAllowedRoles(runQuery)).toEqual(expectedRoles);
  },
);

test.each([
  'users',
  'vehicles',
  'trips',
  'fixChunks',
  'livePoints',
  'sosAlerts',
  'notifications',
])('nobody can list all %s', async name => {
  expect(
    await getAllowedRoles(client => client.collectionGroup(name).get()),
  ).toEqual([]);
});
