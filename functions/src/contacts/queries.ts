import type { Transaction } from 'firebase-admin/firestore';
import type { Database } from '../shared/database';

export interface AuthorizedContact {
  contactId: string;
  userId: string;
  canSeeLocation: boolean;
}

/** The owner's pending and authorized contacts. */
export function queryCurrentContacts(database: Database, ownerId: string) {
  return database.contacts
    .where('ownerId', '==', ownerId)
    .where('status', 'in', ['pending', 'authorized']);
}

export function queryAuthorizedContacts(database: Database, ownerId: string) {
  return database.contacts
    .where('ownerId', '==', ownerId)
    .where('status', '==', 'authorized');
}

export async function readAuthorizedContacts(
  transaction: Transaction,
  database: Database,
  ownerId: string,
): Promise<AuthorizedContact[]> {
  const contacts = await transaction.get(
    queryAuthorizedContacts(database, ownerId),
  );
  return contacts.docs.flatMap(snapshot => {
    const { contactUserId, canSeeLocation } = snapshot.data();
    return contactUserId
      ? { contactId: snapshot.id, userId: contactUserId, canSeeLocation }
      : [];
  });
}
