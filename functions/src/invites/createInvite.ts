import { addHours } from 'date-fns/addHours';
import type { CollectionReference, Query } from 'firebase-admin/firestore';
import {
  isEmailInvitee,
  isInviteExpired,
  MAX_INVITEE_COUNT,
  normalizeInvitee,
  type CreatedInvite,
  type InviteFields,
  type InviteKind,
} from '../../../contracts/invites';
import { DAY_MS } from '../../../contracts/time';
import type { Dependencies } from '../dependencies';
import { createError, logFailure } from '../shared/errors';
import type { Caller } from '../shared/handlers';
import { consumeRateLimits } from '../shared/rateLimits';
import { generateInviteCode, getInviteCodeReference } from './inviteCodes';
import { renderInviteEmail } from './inviteEmail';

const CODE_LIFETIME_HOURS = 7 * 24;

interface InviteRequest<Data> {
  kind: InviteKind;
  /** An e-mail address or a mobile number, as typed. */
  inviteeText: string;
  collection: CollectionReference<Data>;
  /** The pending and accepted invites that the new one must not duplicate or outnumber. */
  existingInvites: Query<Data>;
  createDocument(fields: InviteFields): Data;
}

function parseInvitee(inviteeText: string, caller: Caller): string {
  const invitee = normalizeInvitee(inviteeText, caller.country);
  if (!invitee) {
    throw createError(
      'invitee_invalid',
      `invitee "${inviteeText}" is neither an e-mail address nor a mobile number`,
    );
  }
  if (invitee === caller.email || invitee === caller.phone) {
    throw createError('invite_self', `invitee "${invitee}" is the caller`);
  }
  return invitee;
}

/** Creates a pending contact or guest with its single-use code. */
export async function createInvite<
  Data extends InviteFields & { status: string },
>(
  dependencies: Dependencies,
  caller: Caller,
  request: InviteRequest<Data>,
): Promise<CreatedInvite> {
  const { database, clock, mailer } = dependencies;
  const invitee = parseInvitee(request.inviteeText, caller);
  await consumeRateLimits(dependencies, [
    {
      name: 'invites per day',
      subject: caller.id,
      maxRequestCount: 30,
      windowMs: DAY_MS,
    },
  ]);

  const now = clock.now();
  const code = generateInviteCode();
  const codeExpiresAt = addHours(now, CODE_LIFETIME_HOURS);
  const reference = request.collection.doc();
  await database.firestore.runTransaction(async transaction => {
    const existing = await transaction.get(request.existingInvites);
    const previous = existing.docs.find(
      snapshot => snapshot.data().invitee === invitee,
    );
    if (previous && !isInviteExpired(previous.data(), now)) {
      throw createError(
        'invite_duplicate',
        `invitee "${invitee}" is already invited`,
      );
    }
    if (previous) {
      transaction.delete(previous.ref);
    } else if (existing.size >= MAX_INVITEE_COUNT) {
      throw createError(
        'invite_limit_reached',
        `invitee "${invitee}" exceeds the limit of ${MAX_INVITEE_COUNT} ${request.kind}s`,
      );
    }
    transaction.set(
      reference,
      request.createDocument({
        ownerId: caller.id,
        ownerName: caller.displayName,
        ownerEmail: caller.email,
        invitee,
        inviteeName: null,
        createdAt: now,
        codeExpiresAt,
      }),
    );
    transaction.set(getInviteCodeReference(dependencies, code), {
      inviteId: reference.id,
      expiresAt: codeExpiresAt,
    });
  });

  if (isEmailInvitee(invitee)) {
    // The invite also appears in the invitee's app, so it stands without the e-mail.
    await mailer
      .send(renderInviteEmail(invitee, caller, request.kind, code))
      .catch(error => logFailure(`e-mail for invite ${reference.id}`, error));
  }
  return { inviteId: reference.id, code };
}
