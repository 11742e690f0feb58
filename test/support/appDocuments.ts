import { MINUTE_MS } from '../../contracts/time';
import { ORIGIN } from './routes';

// Each function returns `{ [path]: document }` for the signed-in user, "lucia".

export function createProfile(fields = {}, id = 'lucia') {
  return {
    [`users/${id}`]: {
      email: `${id}@example.com`,
      displayName: 'Lucía',
      phone: null,
      country: 'AR',
      language: 'en',
      notificationPreferences: {},
      plan: 'basic',
      unlimitedTracking: false,
      ...fields,
    },
  };
}

export function createSubscription(kind, status = 'active') {
  return {
    [`subscriptions/${kind}`]: { userId: 'lucia', kind, status, country: 'AR' },
  };
}

export function createLastFix(fields = {}) {
  return { ...ORIGIN, speedKmh: 0, ts: Date.now(), ...fields };
}

export function createVehicle(fields = {}, id = 'car') {
  return {
    ...createSubscription('auto'),
    [`vehicles/${id}`]: {
      ownerId: 'lucia',
      alias: 'Cronos',
      plate: 'AF482KD',
      type: 'car',
      odometerKm: 1000.4,
      parked: false,
      speedLimitOn: false,
      speedLimitKmh: 110,
      zones: [],
      lastFix: createLastFix(),
      theftReportedAt: null,
      createdAt: 0,
      ...fields,
    },
  };
}

export function createContact(fields = {}) {
  return {
    'contacts/sofia': {
      ownerId: 'lucia',
      contactUserId: 'sofia',
      invitee: 'sofia@example.com',
      inviteeName: 'Sofía',
      contactPhone: '+5491100000002',
      status: 'authorized',
      canSeeLocation: true,
      createdAt: 0,
      ...fields,
    },
  };
}

export function createSite(fields = {}) {
  return {
    'alarmSites/site': {
      ownerId: 'lucia',
      name: 'Casa',
      timeZone: 'UTC',
      state: 'disarmed',
      memberIds: ['lucia'],
      memberIdsWithPin: ['lucia'],
      subscriptionActive: true,
      pendingCommand: null,
      lastFailure: null,
      confirmedAt: null,
      triggeredAt: null,
      updatedAt: Date.now(),
      ...fields,
    },
  };
}

export function createSession(id, fields = {}) {
  return {
    [`shareSessions/${id}`]: {
      userId: 'lucia',
      userName: 'Lucía',
      kind: 'tracking',
      status: 'active',
      shareLocation: true,
      startAt: Date.now(),
      endsAt: Date.now() + 15 * MINUTE_MS,
      audience: ['sofia'],
      recipientIds: ['sofia'],
      viewerIds: ['sofia'],
      closedAt: null,
      ...fields,
    },
  };
}

export function createNotification(type, fields = {}, id = type) {
  const params = {
    vehicleAlias: 'Cronos',
    zoneName: 'Casa',
    distanceM: 210,
    tamperKind: 'tow',
    senderName: 'Sofía',
    senderPhone: '+5491100000002',
  };
  return {
    [`notifications/${id}`]: {
      userId: 'lucia',
      type,
      params,
      refId: 'car',
      ts: Date.now(),
      createdAt: Date.now(),
      read: false,
      position: null,
      acknowledgedAt: null,
      resolvedAt: null,
      ...fields,
    },
  };
}
