import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { EMAIL_CODE_LENGTH } from '../../../contracts/accounts';
import type { Dependencies } from '../dependencies';
import { createError } from '../shared/errors';
import { areSecretsEqual, computeKeyedHash } from '../shared/hashing';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export function getEmailCodeReference(
  { database, config }: Dependencies,
  email: string,
) {
  return database.emailCodes.doc(computeKeyedHash(config.hashSecret, email));
}

/** Stores the hash of a new code for `email`, replacing any earlier one, and returns the code. */
export async function createEmailCode(
  dependencies: Dependencies,
  email: string,
): Promise<string> {
  const { clock, config } = dependencies;
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(
    EMAIL_CODE_LENGTH,
    '0',
  );
  await getEmailCodeReference(dependencies, email).set({
    codeHash: computeKeyedHash(config.hashSecret, email, code),
    failedAttemptCount: 0,
    expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
  });
  return code;
}

/** Deletes the stored code if `code` matches it; otherwise counts the attempt and throws. */
export async function consumeEmailCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const { database, clock, config } = dependencies;
  const reference = getEmailCodeReference(dependencies, email);
  const lockedMessage = `code for email "${email}" is locked after ${MAX_ATTEMPT_COUNT} failed attempts`;

  // The error is returned, not thrown, so that the attempt count commits.
  const error = await database.firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.expiresAt <= clock.now()) {
      return createError(
        'code_expired',
        `code for email "${email}" has expired or was used`,
      );
    }
    if (stored.failedAttemptCount >= MAX_ATTEMPT_COUNT) {
      return createError('code_locked', lockedMessage);
    }
    if (
      areSecretsEqual(
        computeKeyedHash(config.hashSecret, email, code),
        stored.codeHash,
      )
    ) {
      transaction.delete(reference);
      return null;
    }
    const failedAttemptCount = stored.failedAttemptCount + 1;
    transaction.update(reference, { failedAttemptCount });
    const remainingAttemptCount = MAX_ATTEMPT_COUNT - failedAttemptCount;
    return remainingAttemptCount === 0
      ? createError('code_locked', lockedMessage)
      : createError(
          'code_incorrect',
          `code for email "${email}" is incorrect`,
          { remainingAttemptCount },
        );
  });
  if (error) {
    throw error;
  }
}
