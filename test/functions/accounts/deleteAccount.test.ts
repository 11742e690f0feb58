import { MINUTE_MS } from '../../../contracts/time';
import { addContact } from '../../../dev/seed/accounts';
import { createSite, PIN } from '../../support/alarmSites';
import { createDrive, createZone, ORIGIN } from '../../support/routes';
import {
  callAnonymously,
  createUser,
  database,
  expectRefusal,
  getIsoTime,
  readDocuments,
  readNotifications,
  runJobsAfter,
  server,
} from '../../support/testServer';
import { linkVehicle, setSubscriptionStatus } from '../../support/vehicles';

const PHONE = '+5491123456789';
const PERSONAL_DATA_PATTERN = /zelda|Zubiría|5491123456789/;

async function findPathsWithPersonalData(parent = database.firestore) {
  const paths = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const snapshot = await reference.get();
      if (
        snapshot.exists &&
        PERSONAL_DATA_PATTERN.test(
          reference.path + JSON.stringify(snapshot.data()),
        )
      ) {
        paths.push(reference.path);
      }
      paths.push(...(await findPathsWithPersonalData(reference)));
    }
  }
  return paths;
}

async function addSafetyData(sender, recipient) {
  const contactId = await addContact(sender, recipient);
  const position = { ...ORIGIN, accuracyM: 5, ts: getIsoTime() };
  await sender.call('startTracking', {
    sessionId: `tracking-${contactId}`,
    durationMinutes: 60,
  });
  await database.getLivePoint(`tracking-${contactId}`).set(position);
  await sender.call('startEscort', {
    sessionId: `escort-${contactId}`,
    durationMinutes: 60,
    shareLocation: true,
    contactIds: [contactId],
  });
  await sender.call('sendSos', {
    alertId: `sos-${contactId}`,
    ts: getIsoTime(),
    position,
  });
  await recipient.call('acknowledgeAlert', {
    notificationId: (await readNotifications(recipient, 'sos'))[0].id,
  });
}

async function addAlarmData(site, guest) {
  await site.addGuest(guest);
  await site.sendEvent('armed', await site.sendCommand('arm', PIN, guest));
  await site.sendEvent('alarm');
  await site.owner.call('saveAlarmSchedule', {
    siteId: site.id,
    schedule: {
      id: 'night',
      weekdays: [1],
      time: '22:00',
      action: 'arm',
      enabled: true,
    },
  });
}

async function createFullAccount() {
  const ownSite = await createSite({ ownerId: 'zelda' });
  const otherSite = await createSite({ ownerId: 'other', panelId: 'panel-2' });
  const [user, other, inviter] = [
    ownSite.owner,
    otherSite.owner,
    await createUser('inviter'),
  ];
  await database.users
    .doc(user.id)
    .update({ displayName: 'Zubiría', phone: PHONE });
  await setSubscriptionStatus(user, 'auto', 'active');
  const vehicle = await linkVehicle(user);
  await vehicle.call('saveZone', { zone: createZone() });
  await vehicle.call('saveMaintenanceItem', {
    item: { id: 'oil', title: 'Aceite', dueKm: 9000 },
  });
  await vehicle.sendFixes(...createDrive({ durationSeconds: 60 }));
  await addSafetyData(user, other);
  await addSafetyData(other, user);
  await addAlarmData(ownSite, other);
  await addAlarmData(otherSite, user);
  await user.call('inviteContact', {
    invitee: 'pending@example.com',
    canSeeLocation: true,
  });
  await inviter.call('inviteContact', {
    invitee: user.email,
    canSeeLocation: true,
  });
  await inviter.call('inviteContact', { invitee: PHONE, canSeeLocation: true });
  await user.call('registerPushToken', { token: 'token-1' });
  await callAnonymously('requestCode', { email: user.email });
  return user;
}

test('personal data remains only in the operator request, until that is accepted', async () => {
  const user = await createFullAccount();
  jest
    .spyOn(server.operationsCenter, 'requestDataDeletion')
    .mockRejectedValueOnce(new Error('status 503'));
  await user.call('deleteAccount', {});
  expect(await findPathsWithPersonalData()).toEqual([
    expect.stringMatching(/^operatorRequests\//),
  ]);

  await runJobsAfter(MINUTE_MS);
  expect(await findPathsWithPersonalData()).toEqual([]);
  expect(server.operationsCenter.deletedAccounts).toEqual([
    { userId: user.id, email: user.email },
  ]);
});

test('trips, fixes and schedules are deleted with the account', async () => {
  const user = await createFullAccount();
  await user.call('deleteAccount', {});
  expect(
    await Promise.all(
      [
        database.allTrips,
        database.allFixChunks,
        database.getSchedules(user.siteIds[0]),
      ].map(readDocuments),
    ),
  ).toEqual([[], [], []]);
});

test('a deletion that crashed is completed by the job', async () => {
  const user = await createFullAccount();
  jest
    .spyOn(server.auth, 'deleteUsers')
    .mockRejectedValueOnce(new Error('instance stopped'));
  await expect(user.call('deleteAccount', {})).rejects.toThrow(
    'instance stopped',
  );
  await runJobsAfter(2 * MINUTE_MS);
  expect(await findPathsWithPersonalData()).toEqual([]);
});

test('the Auth user is deleted', async () => {
  await (await createUser('ana')).call('deleteAccount', {});
  await expect(server.auth.getUser('ana')).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('a leftover ID token can call nothing', async () => {
  const user = await createUser('ana');
  await user.call('deleteAccount', {});
  await expectRefusal(
    user.call('startTracking', { sessionId: 'session-1', durationMinutes: 15 }),
    'account_not_found',
  );
});

test('an unverified phone number cannot delete the contact of another user', async () => {
  const [owner, contact, user] = [
    await createUser('owner'),
    await createUser('contact'),
    await createUser('ana', { phone: PHONE }),
  ];
  const { code } = await owner.call('inviteContact', {
    invitee: PHONE,
    canSeeLocation: true,
  });
  await contact.call('acceptInvite', { code });
  await user.call('deleteAccount', {});
  expect(await readDocuments(database.contacts)).toMatchObject([
    { status: 'authorized' },
  ]);
});
