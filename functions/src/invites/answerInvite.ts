import type { Transaction } from 'firebase-admin/firestore';
import type { SiteGuestDocument } from '../../../contracts/alarm';
import type { ContactDocument } from '../../../contracts/contacts';
import { isEmailInvitee } from '../../../contracts/invites';
import { HOUR_MS } from '../../../contracts/time';
import { admitGuest } from '../alarm/guests';
import { authorizeContact } from '../contacts/contacts';
import type { Dependencies } from '../dependencies';
import { addNotification } from '../notifications/addNotification';
import type { Database } from '../shared/database';
import { createError } from '../shared/errors';
import type { Caller, Handler } from '../shared/handlers';
import { consumeRateLimits } from '../shared/rateLimits';
import { getInviteCodeReference } from './inviteCodes';

type PendingInvite =
  | ({ kind: 'contact' } & ContactDocument)
  | ({ kind: 'guest' } & SiteGuestDocument);

async function readPendingInvite(
  transaction: Transaction,
  database: Database,
  inviteId: string,
): Promise<PendingInvite | null> {
  const contact = (
    await transaction.get(database.contacts.doc(inviteId))
  ).data();
  if (contact?.status === 'pending') {
    return { kind: 'contact', ...contact };
  }
  const guest = (
    await transaction.get(database.siteGuests.doc(inviteId))
  ).data();
  return guest?.status === 'pending' ? { kind: 'guest', ...guest } : null;
}

async function resolveInviteCode(
  dependencies: Dependencies,
  caller: Caller,
  code: string,
): Promise<string | null> {
  await consumeRateLimits(dependencies, [
    {
      name: 'invite code attempts per hour',
      subject: caller.id,
      maxRequestCount: 10,
      windowMs: HOUR_MS,
    },
  ]);
  const stored = (
    await getInviteCodeReference(dependencies, code).get()
  ).data();
  return stored && stored.expiresAt > dependencies.clock.now()
    ? stored.inviteId
    : null;
}

/** An e-mail invite is only for that address. Phone numbers are unverified, so only the code counts. */
function canAcceptInvite(
  { invitee }: PendingInvite,
  caller: Caller,
  hasCode: boolean,
): boolean {
  return isEmailInvitee(invitee) ? invitee === caller.email : hasCode;
}

export const acceptInvite: Handler<'acceptInvite'> = async (
  dependencies,
  caller,
  input,
) => {
  const { database } = dependencies;
  const inviteId = input.code
    ? await resolveInviteCode(dependencies, caller, input.code)
    : input.inviteId;

  return database.firestore.runTransaction(async transaction => {
    const invite =
      inviteId && (await readPendingInvite(transaction, database, inviteId));
    if (!invite || !canAcceptInvite(invite, caller, Boolean(input.code))) {
      const parameter = input.code ? 'code' : `inviteId "${inviteId}"`;
      throw createError(
        'invite_not_found',
        `${parameter} matches no pending invite for the caller`,
      );
    }
    if (invite.ownerId === caller.id) {
      throw createError(
        'invite_self',
        'code belongs to an invite that the caller sent',
      );
    }
    if (invite.kind === 'contact') {
      await authorizeContact(
        transaction,
        database,
        { ...invite, id: inviteId },
        caller,
      );
    } else {
      await admitGuest(
        transaction,
        database,
        { ...invite, id: inviteId },
        caller,
      );
    }
    const { kind, ownerId, ownerName, ownerEmail } = invite;
    addNotification(transaction, dependencies, {
      userId: ownerId,
      refId: invite.kind === 'guest' ? invite.siteId : inviteId,
      eventKey: inviteId,
      senderId: caller.id,
      content: {
        type: 'invite_accepted',
        params: { senderName: caller.displayName, inviteKind: kind },
      },
    });
    return { kind, ownerId, ownerName, ownerEmail };
  });
};

export const declineInvite: Handler<'declineInvite'> = (
  { database },
  caller,
  { inviteId },
) =>
  database.firestore.runTransaction(async transaction => {
    const invite = await readPendingInvite(transaction, database, inviteId);
    if (invite?.invitee !== caller.email) {
      throw createError(
        'invite_not_found',
        `inviteId "${inviteId}" matches no pending invite for the caller`,
      );
    }
    if (invite.kind === 'contact') {
      transaction.update(database.contacts.doc(inviteId), {
        status: 'removed',
      });
    } else {
      transaction.update(database.siteGuests.doc(inviteId), {
        status: 'revoked',
      });
    }
  });
