import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { SiteGuestDocument } from '../../../contracts/alarm';
import { createInvite } from '../invites/createInvite';
import type { Database } from '../shared/database';
import { createError } from '../shared/errors';
import type { Caller, Handler } from '../shared/handlers';
import { getPinReference, verifyPin } from './pins';
import { requireSiteOwner } from './siteAccess';

export const inviteGuest: Handler<'inviteGuest'> = async (
  dependencies,
  caller,
  { siteId, invitee, pin },
) => {
  const { alarmSites, siteGuests } = dependencies.database;
  const site = requireSiteOwner(await alarmSites.doc(siteId).get(), caller);
  await verifyPin(dependencies, caller, siteId, pin);
  return createInvite<SiteGuestDocument>(dependencies, caller, {
    kind: 'guest',
    inviteeText: invitee,
    collection: siteGuests,
    existingInvites: siteGuests
      .where('siteId', '==', siteId)
      .where('status', 'in', ['pending', 'accepted']),
    createDocument: fields => ({
      ...fields,
      siteId,
      siteName: site.name,
      userId: null,
      status: 'pending',
    }),
  });
};

export async function admitGuest(
  transaction: Transaction,
  database: Database,
  guest: { id: string; siteId: string },
  invitee: Caller,
): Promise<void> {
  const siteReference = database.alarmSites.doc(guest.siteId);
  const site = (await transaction.get(siteReference)).data();
  if (!site) {
    throw createError(
      'invite_not_found',
      `the site of inviteId "${guest.id}" no longer exists`,
    );
  }
  if (site.memberIds.includes(invitee.id)) {
    throw createError(
      'invite_duplicate',
      `the caller is already a member of the site of inviteId "${guest.id}"`,
    );
  }
  transaction.update(siteReference, {
    memberIds: FieldValue.arrayUnion(invitee.id),
  });
  transaction.update(database.siteGuests.doc(guest.id), {
    status: 'accepted',
    userId: invitee.id,
    inviteeName: invitee.displayName,
  });
}

export function removeSiteMember(
  transaction: Transaction,
  database: Database,
  siteId: string,
  userId: string,
): void {
  transaction.update(database.alarmSites.doc(siteId), {
    memberIds: FieldValue.arrayRemove(userId),
    memberIdsWithPin: FieldValue.arrayRemove(userId),
  });
  transaction.delete(getPinReference(database, siteId, userId));
}

/** Allowed while suspended too: the owner can always withdraw access. */
export const revokeGuest: Handler<'revokeGuest'> = (
  { database },
  caller,
  { guestId },
) =>
  database.firestore.runTransaction(async transaction => {
    const reference = database.siteGuests.doc(guestId);
    const guest = (await transaction.get(reference)).data();
    if (guest?.ownerId !== caller.id) {
      throw createError(
        'not_found',
        `guestId "${guestId}" is not a guest of the caller`,
      );
    }
    transaction.update(reference, { status: 'revoked' });
    if (guest.status === 'accepted' && guest.userId) {
      removeSiteMember(transaction, database, guest.siteId, guest.userId);
    }
  });
