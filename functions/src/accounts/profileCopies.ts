import { queryCurrentContacts } from '../contacts/queries';
import type { Dependencies } from '../dependencies';
import { queryOpenSessions } from '../sharing/sessions';

/** Copies a user's current name and phone number to the documents that other users read. */
export async function updateProfileCopies(
  { database }: Dependencies,
  userId: string,
): Promise<void> {
  const { contacts, siteGuests } = database;
  await database.firestore.runTransaction(async transaction => {
    const user = (await transaction.get(database.users.doc(userId))).data();
    if (!user) {
      return;
    }
    const { displayName, phone } = user;
    const [ownContacts, reverseContacts, ownGuests, guestRoles, openSessions] =
      await Promise.all([
        transaction.get(queryCurrentContacts(database, userId)),
        transaction.get(
          contacts
            .where('contactUserId', '==', userId)
            .where('status', '==', 'authorized'),
        ),
        transaction.get(
          siteGuests
            .where('ownerId', '==', userId)
            .where('status', 'in', ['pending', 'accepted']),
        ),
        transaction.get(
          siteGuests
            .where('userId', '==', userId)
            .where('status', '==', 'accepted'),
        ),
        transaction.get(queryOpenSessions(database, userId)),
      ]);
    ownContacts.forEach(({ ref }) =>
      transaction.update(ref, { ownerName: displayName }),
    );
    reverseContacts.forEach(({ ref }) =>
      transaction.update(ref, {
        inviteeName: displayName,
        contactPhone: phone,
      }),
    );
    ownGuests.forEach(({ ref }) =>
      transaction.update(ref, { ownerName: displayName }),
    );
    guestRoles.forEach(({ ref }) =>
      transaction.update(ref, { inviteeName: displayName }),
    );
    openSessions.forEach(({ ref }) =>
      transaction.update(ref, { userName: displayName, userPhone: phone }),
    );
  });
}
