import { createSite, PIN } from '../../support/alarmSites';
import {
  createUser,
  database,
  expectRefusal,
  readDocuments,
} from '../../support/testServer';

let site;
let guest;

beforeEach(async () => {
  site = await createSite();
  guest = await createUser('guest');
});

function inviteGuest(pin = PIN) {
  return site.owner.call('inviteGuest', {
    siteId: site.id,
    invitee: guest.email,
    pin,
  });
}

test("inviting needs the owner's PIN", async () => {
  await expectRefusal(inviteGuest('9999'), 'pin_incorrect');
});

test('a pending guest cannot set a PIN', async () => {
  await inviteGuest();
  await expectRefusal(
    guest.call('setAlarmPin', { siteId: site.id, pin: PIN }),
    'permission_denied',
  );
});

test("an accepted guest cannot use the owner's PIN", async () => {
  await guest.call('acceptInvite', {
    inviteId: (await inviteGuest()).inviteId,
  });
  await expectRefusal(site.sendCommand('arm', PIN, guest), 'pin_not_set');
});

test('an accepted guest arms without a subscription of their own', async () => {
  await site.addGuest(guest);
  await site.sendEvent('armed', await site.sendCommand('arm', PIN, guest));
  expect(await site.readEvents()).toMatchObject([{ actorId: guest.id }]);
});

test.each([
  ['inviteGuest', { invitee: 'third@example.com' }],
  [
    'saveAlarmSchedule',
    {
      schedule: {
        id: 'night',
        weekdays: [1],
        time: '22:00',
        action: 'arm',
        enabled: true,
      },
    },
  ],
  ['deleteAlarmSchedule', { scheduleId: 'night' }],
])('a guest cannot call %s', async (name, input) => {
  await site.addGuest(guest);
  await expectRefusal(
    guest.call(name, { siteId: site.id, pin: PIN, ...input }),
    'permission_denied',
  );
});

test('a revoked guest cannot arm', async () => {
  await site.owner.call('revokeGuest', { guestId: await site.addGuest(guest) });
  await expectRefusal(site.sendCommand('arm', PIN, guest), 'permission_denied');
});

test("revoking deletes the guest's PIN", async () => {
  await site.owner.call('revokeGuest', { guestId: await site.addGuest(guest) });
  expect(await readDocuments(database.alarmPins)).toMatchObject([
    { userId: site.owner.id },
  ]);
});

test('a revoked invite cannot be accepted', async () => {
  const { inviteId, code } = await inviteGuest();
  await site.owner.call('revokeGuest', { guestId: inviteId });
  await expectRefusal(guest.call('acceptInvite', { code }), 'invite_not_found');
});
