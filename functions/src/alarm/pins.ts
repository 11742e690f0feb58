import { randomBytes, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { addMinutes } from 'date-fns/addMinutes';
import { FieldValue } from 'firebase-admin/firestore';
import { consumeEmailCode } from '../accounts/emailCodes';
import type { Dependencies } from '../dependencies';
import type { Database } from '../shared/database';
import { createError, getRetryAfterSeconds } from '../shared/errors';
import type { Caller, Handler } from '../shared/handlers';
import { areSecretsEqual, deriveId } from '../shared/hashing';
import { requireSiteMember } from './siteAccess';

const MAX_ATTEMPT_COUNT = 5;
const LOCK_MINUTES = 15;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

async function hashPin(pin: string, salt: string): Promise<string> {
  return (await deriveKey(pin, salt, 32)).toString('hex');
}

export function getPinReference(
  database: Database,
  siteId: string,
  userId: string,
) {
  return database.alarmPins.doc(deriveId(siteId, userId));
}

/** Every attempt writes the PIN document, so concurrent attempts are counted one by one. */
export async function verifyPin(
  { database, clock }: Dependencies,
  caller: Caller,
  siteId: string,
  pin: string,
): Promise<void> {
  const reference = getPinReference(database, siteId, caller.id);
  const now = clock.now();
  const createLockError = (lockedUntil: Date) =>
    createError(
      'pin_locked',
      `pin for siteId "${siteId}" is locked until ${lockedUntil.toISOString()}`,
      {
        retryAfterSeconds: getRetryAfterSeconds(lockedUntil, now),
      },
    );

  // The error is returned, not thrown, so that the attempt count commits.
  const error = await database.firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    if (!stored) {
      return createError(
        'pin_not_set',
        `the caller has no pin for siteId "${siteId}"`,
      );
    }
    if (stored.lockedUntil && stored.lockedUntil > now) {
      return createLockError(stored.lockedUntil);
    }
    if (areSecretsEqual(await hashPin(pin, stored.salt), stored.pinHash)) {
      transaction.update(reference, {
        failedAttemptCount: 0,
        lockedUntil: null,
      });
      return null;
    }
    const failedAttemptCount = stored.failedAttemptCount + 1;
    if (failedAttemptCount >= MAX_ATTEMPT_COUNT) {
      const lockedUntil = addMinutes(now, LOCK_MINUTES);
      transaction.update(reference, { failedAttemptCount: 0, lockedUntil });
      return createLockError(lockedUntil);
    }
    transaction.update(reference, { failedAttemptCount });
    return createError(
      'pin_incorrect',
      `pin for siteId "${siteId}" is incorrect`,
      {
        remainingAttemptCount: MAX_ATTEMPT_COUNT - failedAttemptCount,
      },
    );
  });
  if (error) {
    throw error;
  }
}

export const setAlarmPin: Handler<'setAlarmPin'> = async (
  dependencies,
  caller,
  { siteId, pin, currentPin, code },
) => {
  const { database } = dependencies;
  const siteReference = database.alarmSites.doc(siteId);
  requireSiteMember(await siteReference.get(), caller);
  if (code) {
    await consumeEmailCode(dependencies, caller.email, code);
  } else if (currentPin) {
    await verifyPin(dependencies, caller, siteId, currentPin);
  }

  const salt = randomBytes(16).toString('hex');
  const pinHash = await hashPin(pin, salt);
  await database.firestore.runTransaction(async transaction => {
    const site = requireSiteMember(
      await transaction.get(siteReference),
      caller,
    );
    if (site.memberIdsWithPin.includes(caller.id) && !code && !currentPin) {
      throw createError(
        'pin_already_set',
        `replacing the pin for siteId "${siteId}" requires currentPin or code`,
      );
    }
    transaction.set(getPinReference(database, siteId, caller.id), {
      siteId,
      userId: caller.id,
      salt,
      pinHash,
      failedAttemptCount: 0,
      lockedUntil: null,
    });
    transaction.update(siteReference, {
      memberIdsWithPin: FieldValue.arrayUnion(caller.id),
    });
  });
};
