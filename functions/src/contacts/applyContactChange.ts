import type { Transaction } from 'firebase-admin/firestore';
import type { ContactDocument } from '../../../contracts/contacts';
import { queryEmergencyNotifications } from '../notifications/emergencyNotifications';
import type { Database } from '../shared/database';
import { computeAudience, queryOpenSessions } from '../sharing/sessions';
import { readAuthorizedContacts } from './queries';

export interface Contact extends ContactDocument {
  id: string;
}

/**
 * Every change of a contact's access goes through here. In the same transaction it recomputes
 * who can read the owner's open sessions and erases positions that the contact may no longer see.
 */
export async function applyContactChange(
  transaction: Transaction,
  database: Database,
  contact: Contact,
  changes: Partial<ContactDocument>,
): Promise<void> {
  const {
    id: contactId,
    ownerId,
    contactUserId,
    status,
    canSeeLocation,
  } = { ...contact, ...changes };
  const isAuthorized = status === 'authorized' && contactUserId !== null;
  const mustErasePositions =
    contactUserId !== null && !(isAuthorized && canSeeLocation);
  const [storedContacts, openSessions, notifications] = await Promise.all([
    readAuthorizedContacts(transaction, database, ownerId),
    transaction.get(queryOpenSessions(database, ownerId)),
    mustErasePositions
      ? transaction.get(
          queryEmergencyNotifications(database, ownerId).where(
            'userId',
            '==',
            contactUserId,
          ),
        )
      : null,
  ]);

  const contacts = storedContacts.filter(
    other => other.contactId !== contactId,
  );
  if (isAuthorized) {
    contacts.push({ contactId, userId: contactUserId, canSeeLocation });
  }
  transaction.update(database.contacts.doc(contactId), changes);
  openSessions.forEach(session =>
    transaction.update(session.ref, computeAudience(session.data(), contacts)),
  );
  notifications?.forEach(({ ref }) =>
    transaction.update(ref, { position: null }),
  );
}
