import { FieldValue } from 'firebase-admin/firestore';
import { removeSiteMember } from '../alarm/guests';
import type { Dependencies } from '../dependencies';
import type { Database } from '../shared/database';
import { deleteDocuments, writeDocuments } from '../shared/paging';
import type { DeletedAccount } from '../shared/records';
import { deleteVehicle } from '../vehicles/linking';
import { getEmailCodeReference } from './emailCodes';

async function eraseVehicles(
  database: Database,
  userId: string,
): Promise<void> {
  const vehicles = await database.vehicles.where('ownerId', '==', userId).get();
  await Promise.all(vehicles.docs.map(({ id }) => deleteVehicle(database, id)));
}

async function eraseOwnedSites(
  database: Database,
  userId: string,
): Promise<void> {
  const sites = await database.alarmSites.where('ownerId', '==', userId).get();
  for (const { id, ref } of sites.docs) {
    await ref.update({ subscriptionActive: false, memberIds: [] });
    await deleteDocuments(database.alarmPins.where('siteId', '==', id));
    await deleteDocuments(database.alarmCommands.where('siteId', '==', id));
    await database.firestore.recursiveDelete(ref);
  }
}

async function eraseGuestRoles(
  database: Database,
  userId: string,
): Promise<void> {
  const sites = await database.alarmSites
    .where('memberIds', 'array-contains', userId)
    .get();
  for (const { id } of sites.docs) {
    await database.firestore.runTransaction(async transaction =>
      removeSiteMember(transaction, database, id, userId),
    );
  }
  await deleteDocuments(database.alarmCommands.where('actorId', '==', userId));
  await writeDocuments(
    database.allAlarmEvents.where('actorId', '==', userId),
    (batch, { ref }) => batch.update(ref, { actorId: null, actorName: null }),
  );
}

async function eraseSessions(
  database: Database,
  userId: string,
): Promise<void> {
  const sessions = await database.shareSessions
    .where('userId', '==', userId)
    .get();
  await Promise.all(
    sessions.docs.map(({ ref }) => database.firestore.recursiveDelete(ref)),
  );
  await writeDocuments(
    database.shareSessions.where('recipientIds', 'array-contains', userId),
    (batch, { ref }) =>
      batch.update(ref, {
        recipientIds: FieldValue.arrayRemove(userId),
        viewerIds: FieldValue.arrayRemove(userId),
      }),
  );
}

async function eraseLinks(
  { contacts, siteGuests }: Database,
  { userId, email, phone }: DeletedAccount,
): Promise<void> {
  const addresses = phone ? [email, phone] : [email];
  await Promise.all([
    deleteDocuments(contacts.where('ownerId', '==', userId)),
    deleteDocuments(contacts.where('contactUserId', '==', userId)),
    deleteDocuments(siteGuests.where('ownerId', '==', userId)),
    deleteDocuments(siteGuests.where('userId', '==', userId)),
    // The phone number is unverified, so an invite that another user accepted must stay.
    deleteDocuments(
      contacts
        .where('invitee', 'in', addresses)
        .where('contactUserId', '==', null),
    ),
    deleteDocuments(
      siteGuests.where('invitee', 'in', addresses).where('userId', '==', null),
    ),
  ]);
}

/** Removes every document of, or about, an account whose profile is deleted. Idempotent. */
export async function eraseAccountData(
  dependencies: Dependencies,
  account: DeletedAccount,
): Promise<void> {
  const { database, auth } = dependencies;
  const { userId, email } = account;
  // Unlike deleteUser, deleteUsers succeeds when the user is already gone.
  const { errors } = await auth.deleteUsers([userId]);
  if (errors[0]) {
    throw new Error(
      `deleting Auth user failed with code ${errors[0].error.code}`,
    );
  }
  await Promise.all([
    eraseSessions(database, userId),
    eraseLinks(database, account),
    eraseVehicles(database, userId),
    eraseOwnedSites(database, userId),
  ]);
  await Promise.all([
    eraseGuestRoles(database, userId),
    deleteDocuments(database.subscriptions.where('userId', '==', userId)),
    deleteDocuments(database.sosAlerts.where('userId', '==', userId)),
    deleteDocuments(database.pushTokens.where('userId', '==', userId)),
    deleteDocuments(database.notifications.where('userId', '==', userId)),
    deleteDocuments(database.notifications.where('senderId', '==', userId)),
    getEmailCodeReference(dependencies, email).delete(),
    // A sign-in just before the Auth user was deleted would have recreated the profile.
    database.users.doc(userId).delete(),
  ]);
}
