import type { Transaction } from 'firebase-admin/firestore';
import type { ContactDocument } from '../../../contracts/contacts';
import { createInvite } from '../invites/createInvite';
import type { Database } from '../shared/database';
import { createError } from '../shared/errors';
import type { Caller, Handler } from '../shared/handlers';
import { applyContactChange, type Contact } from './applyContactChange';
import { queryAuthorizedContacts, queryCurrentContacts } from './queries';

export const inviteContact: Handler<'inviteContact'> = (
  dependencies,
  caller,
  { invitee, canSeeLocation },
) => {
  const { database } = dependencies;
  return createInvite<ContactDocument>(dependencies, caller, {
    kind: 'contact',
    inviteeText: invitee,
    collection: database.contacts,
    existingInvites: queryCurrentContacts(database, caller.id),
    createDocument: fields => ({
      ...fields,
      contactUserId: null,
      contactPhone: null,
      status: 'pending',
      canSeeLocation,
    }),
  });
};

export async function authorizeContact(
  transaction: Transaction,
  database: Database,
  contact: Contact,
  invitee: Caller,
): Promise<void> {
  const duplicates = await transaction.get(
    queryAuthorizedContacts(database, contact.ownerId).where(
      'contactUserId',
      '==',
      invitee.id,
    ),
  );
  if (!duplicates.empty) {
    throw createError(
      'invite_duplicate',
      `the caller is already a contact of the owner of inviteId "${contact.id}"`,
    );
  }
  await applyContactChange(transaction, database, contact, {
    status: 'authorized',
    contactUserId: invitee.id,
    inviteeName: invitee.displayName,
    contactPhone: invitee.phone,
  });
}

export const updateContact: Handler<'updateContact'> = (
  { database },
  caller,
  { contactId, canSeeLocation },
) =>
  database.firestore.runTransaction(async transaction => {
    const contact = (
      await transaction.get(database.contacts.doc(contactId))
    ).data();
    if (contact?.ownerId !== caller.id || contact.status === 'removed') {
      throw createError(
        'not_found',
        `contactId "${contactId}" is not a contact of the caller`,
      );
    }
    await applyContactChange(
      transaction,
      database,
      { ...contact, id: contactId },
      { canSeeLocation },
    );
  });

/** Either side can remove the link. */
export const removeContact: Handler<'removeContact'> = (
  { database },
  caller,
  { contactId },
) =>
  database.firestore.runTransaction(async transaction => {
    const contact = (
      await transaction.get(database.contacts.doc(contactId))
    ).data();
    if (
      !contact ||
      ![contact.ownerId, contact.contactUserId].includes(caller.id)
    ) {
      throw createError(
        'not_found',
        `contactId "${contactId}" does not link the caller`,
      );
    }
    await applyContactChange(
      transaction,
      database,
      { ...contact, id: contactId },
      { status: 'removed', canSeeLocation: false, contactPhone: null },
    );
  });
