import { CALLABLE_NAMES } from '../../contracts/callables';
import { addContact } from '../../dev/seed/accounts';
import { createSite, PIN } from '../support/alarmSites';
import { createZone, ORIGIN } from '../support/routes';
import {
  callAnonymously,
  createUser,
  getIsoTime,
  readNotifications,
} from '../support/testServer';
import {
  createVehicleOwner,
  linkVehicle,
  setSubscriptionStatus,
  VEHICLE_DETAILS,
} from '../support/vehicles';

const ID_FIELDS = [
  'vehicleId',
  'siteId',
  'guestId',
  'contactId',
  'inviteId',
  'sessionId',
  'alertId',
  'notificationId',
];

/** Returns a valid input, with only its required fields, for every callable. */
function createInputs(
  ids = Object.fromEntries(ID_FIELDS.map(field => [field, 'id'])),
) {
  const {
    vehicleId,
    siteId,
    guestId,
    contactId,
    inviteId,
    sessionId,
    alertId,
    notificationId,
  } = ids;
  const [email, ts, pin] = ['ana@example.com', getIsoTime(), PIN];
  return Object.entries({
    requestCode: { email },
    verifyCode: { email, code: '123456' },
    deleteAccount: {},
    registerPushToken: { token: 'token-1' },
    unregisterPushToken: { token: 'token-1' },
    linkVehicle: VEHICLE_DETAILS,
    updateVehicle: { vehicleId },
    unlinkVehicle: { vehicleId },
    reportTheft: { vehicleId },
    setParkedMode: { vehicleId, parked: false },
    saveZone: { vehicleId, zone: createZone() },
    deleteZone: { vehicleId, zoneId: 'home' },
    saveMaintenanceItem: {
      vehicleId,
      item: { id: 'oil', title: 'Aceite', dueKm: 5000 },
    },
    completeMaintenanceItem: { vehicleId, itemId: 'oil' },
    deleteMaintenanceItem: { vehicleId, itemId: 'oil' },
    setAlarmPin: { siteId, pin },
    sendAlarmCommand: { siteId, action: 'arm', pin },
    saveAlarmSchedule: {
      siteId,
      schedule: {
        id: 'night',
        weekdays: [1],
        time: '22:00',
        action: 'arm',
        enabled: true,
      },
    },
    deleteAlarmSchedule: { siteId, scheduleId: 'night' },
    inviteGuest: { siteId, invitee: email, pin },
    revokeGuest: { guestId },
    inviteContact: { invitee: email, canSeeLocation: true },
    updateContact: { contactId, canSeeLocation: true },
    removeContact: { contactId },
    acceptInvite: { inviteId },
    declineInvite: { inviteId },
    startTracking: { sessionId, durationMinutes: 15 },
    startEscort: {
      sessionId,
      durationMinutes: 15,
      shareLocation: true,
      contactIds: [contactId],
    },
    extendEscort: { sessionId, endsAt: ts },
    endShareSession: { sessionId, endReason: 'arrived' },
    sendSos: { alertId, ts },
    updateSosPosition: { alertId, position: { ...ORIGIN, accuracyM: 5, ts } },
    cancelSos: { alertId },
    acknowledgeAlert: { notificationId },
  });
}

function getOutcome(call) {
  return call.then(
    () => 'accepted',
    error => `${error.details?.reason}: ${error.message}`,
  );
}

test('the inputs here cover every callable', () => {
  expect(createInputs().map(([name]) => name)).toEqual(CALLABLE_NAMES);
});

test('every callable except sign-in needs a signed-in user', async () => {
  for (const [name, input] of createInputs().slice(2)) {
    expect([name, await getOutcome(callAnonymously(name, input))]).toEqual([
      name,
      expect.stringMatching(/^unauthenticated/),
    ]);
  }
});

test.each([
  ['missing', undefined],
  ['mistyped', [{}]],
  ['oversized', 'x'.repeat(1_000_000)],
  ['out-of-range', -1e300],
])(
  'every callable refuses each %s field by name, in a short message',
  async (_description, value) => {
    const user = await createUser('user');
    for (const [name, input] of createInputs()) {
      for (const field of Object.keys(input)) {
        const outcome = await getOutcome(
          user.call(name, { ...input, [field]: value }),
        );
        expect([name, outcome]).toEqual([
          name,
          expect.stringMatching(`^invalid_input: ${field}.{1,200}$`),
        ]);
      }
    }
  },
);

test.each(['a/b', '..', '__name__', ''])(
  'the ID "%s" never reaches a Firestore path',
  async vehicleId => {
    const user = await createUser('user');
    expect(await getOutcome(user.call('unlinkVehicle', { vehicleId }))).toMatch(
      /^invalid_input/,
    );
  },
);

test('an error never quotes a PIN or a code', async () => {
  const user = await createUser('user');
  const outcomes = [
    await getOutcome(
      user.call('setAlarmPin', { siteId: 'id', pin: '7777777' }),
    ),
    await getOutcome(
      user.call('verifyCode', { email: user.email, code: '77777' }),
    ),
  ];
  expect(outcomes.join()).not.toContain('777');
});

test("every callable refuses another user's IDs", async () => {
  const site = await createSite();
  const { owner } = site;
  const [contact, unrelatedUser] = [
    await createUser('contact'),
    await createVehicleOwner('unrelated'),
  ];
  await setSubscriptionStatus(owner, 'auto', 'active');
  const contactId = await addContact(owner, contact);
  await owner.call('startEscort', {
    sessionId: 'session-1',
    durationMinutes: 15,
    shareLocation: true,
    contactIds: [contactId],
  });
  await owner.call('sendSos', { alertId: 'alert-1', ts: getIsoTime() });
  const inputs = createInputs({
    vehicleId: (await linkVehicle(owner)).id,
    siteId: site.id,
    guestId: await site.addGuest(contact),
    contactId,
    inviteId: (
      await owner.call('inviteContact', {
        invitee: 'pending@example.com',
        canSeeLocation: true,
      })
    ).inviteId,
    sessionId: 'session-1',
    alertId: 'alert-1',
    notificationId: (await readNotifications(contact, 'sos'))[0].id,
  });

  for (const [name, input] of inputs.filter(([, fields]) =>
    ID_FIELDS.some(field => field in fields),
  )) {
    expect([name, await getOutcome(unrelatedUser.call(name, input))]).toEqual([
      name,
      expect.stringMatching(/^(not_found|permission_denied|invite_not_found)/),
    ]);
  }
});
