import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { DAY_MS } from '../../contracts/time';
import { HOST, PORTS } from '../../dev/settings';
import { RULES_PROJECT_ID } from '../support/emulatorReports';

export function getDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS);
}

export const LIVE_POINT = {
  lat: -34.6,
  lng: -58.4,
  accuracyM: 10,
  ts: new Date(),
};

/** `deleted` has an ID token and no profile. `anonymous` is signed out. */
const ROLES = [
  'owner',
  'viewer',
  'recipient',
  'guest',
  'pending',
  'removed',
  'unrelated',
  'deleted',
  'anonymous',
];

const profiles = ROLES.slice(0, -2).map(role => [
  `users/${role}`,
  {
    email: `${role}@example.com`,
    displayName: role,
    phone: '+5491123456789',
    country: 'AR',
    language: 'es',
    notificationPreferences: {},
    plan: 'basic',
    unlimitedTracking: false,
  },
]);

const session = {
  userId: 'owner',
  status: 'active',
  shareLocation: true,
  endsAt: getDaysAgo(-1),
  recipientIds: ['viewer', 'recipient', 'deleted'],
  viewerIds: ['viewer', 'deleted'],
};
const sessions = Object.entries({
  active: session,
  unlimited: { ...session, endsAt: null },
  pastEnd: { ...session, endsAt: getDaysAgo(0.001) },
  ended: { ...session, status: 'ended' },
  locationOff: { ...session, shareLocation: false },
}).flatMap(([id, data]) => [
  [`shareSessions/${id}`, data],
  [`shareSessions/${id}/livePoints/latest`, LIVE_POINT],
]);

export const SERVER_ONLY_PATHS = [
  'accountDeletions',
  'alarmCommands',
  'alarmPins',
  'alarmSites/site/panelEventReceipts',
  'devices',
  'emailCodes',
  'inviteCodes',
  'operatorRequests',
  'pushTokens',
  'rateLimits',
].map(collectionPath => `${collectionPath}/owner`);

export const DOCUMENTS = {
  ...Object.fromEntries([
    ...profiles,
    ...sessions,
    ...SERVER_ONLY_PATHS.map(path => [path, { userId: 'owner' }]),
  ]),
  'shareSessions/withoutPoint': session,
  'subscriptions/owner_auto': { userId: 'owner', status: 'suspended' },
  'vehicles/car': { ownerId: 'owner' },
  'vehicles/car/trips/recent': { startAt: getDaysAgo(29) },
  'vehicles/car/trips/old': { startAt: getDaysAgo(31) },
  'vehicles/car/fixChunks/recent': { startAt: getDaysAgo(29) },
  'vehicles/car/fixChunks/old': { startAt: getDaysAgo(31) },
  'vehicles/car/maintenanceItems/oil': { title: 'Aceite' },
  'vehicles/ofDeletedUser': { ownerId: 'deleted' },
  'alarmSites/site': { ownerId: 'owner', memberIds: ['owner', 'guest'] },
  'alarmSites/site/events/recent': { ts: getDaysAgo(89) },
  'alarmSites/site/events/old': { ts: getDaysAgo(91) },
  'alarmSites/site/schedules/night': { time: '22:00' },
  'siteGuests/accepted': {
    ownerId: 'owner',
    userId: 'guest',
    invitee: 'guest@example.com',
    status: 'accepted',
  },
  'siteGuests/pending': {
    ownerId: 'owner',
    userId: null,
    invitee: 'pending@example.com',
    status: 'pending',
  },
  'contacts/authorized': {
    ownerId: 'owner',
    contactUserId: 'viewer',
    invitee: 'viewer@example.com',
    status: 'authorized',
  },
  'contacts/removed': {
    ownerId: 'owner',
    contactUserId: 'removed',
    invitee: 'removed@example.com',
    status: 'removed',
  },
  'contacts/pending': {
    ownerId: 'owner',
    contactUserId: null,
    invitee: 'pending@example.com',
    status: 'pending',
  },
  'contacts/byPhone': {
    ownerId: 'owner',
    contactUserId: null,
    invitee: '+5491123456789',
    status: 'pending',
  },
  'sosAlerts/alert': { userId: 'owner', ...LIVE_POINT },
  'notifications/sos': { userId: 'viewer', read: false, position: LIVE_POINT },
};

/** A Firestore client for each role. */
export const clients = {};

let testEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  testEnvironment = await initializeTestEnvironment({
    projectId: RULES_PROJECT_ID,
    firestore: { host: HOST, port: PORTS.firestore },
  });
  for (const role of ROLES) {
    clients[role] = (
      role === 'anonymous'
        ? testEnvironment.unauthenticatedContext()
        : testEnvironment.authenticatedContext(role)
    ).firestore();
  }
  await testEnvironment.clearFirestore();
  await testEnvironment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    await Promise.all(
      Object.entries(DOCUMENTS).map(([path, data]) =>
        firestore.doc(path).set(data),
      ),
    );
  });
});

afterAll(() => testEnvironment.cleanup());

/** Runs an operation as every role, and returns the roles that the rules allow. */
export async function getAllowedRoles(runOperation) {
  const allowedRoles = [];
  for (const role of ROLES) {
    try {
      await runOperation(clients[role]);
      allowedRoles.push(role);
    } catch (error) {
      if (error.code !== 'permission-denied') {
        throw error;
      }
    }
  }
  return allowedRoles;
}
