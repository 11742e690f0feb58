import { addMilliseconds } from 'date-fns/addMilliseconds';
import { FieldValue } from 'firebase-admin/firestore';
import type { ErrorReason } from '../../../contracts/errors';
import type { Dependencies } from '../dependencies';
import { createError, getRetryAfterSeconds } from './errors';
import { computeKeyedHash } from './hashing';

export interface RateLimit {
  name: string;
  /** What is limited: a user ID, an address or both. Only its keyed hash is stored. */
  subject: string;
  maxRequestCount: number;
  windowMs: number;
  reason?: ErrorReason;
}

function getCounterReference(
  { database, config }: Dependencies,
  limit: RateLimit,
) {
  return database.rateLimits.doc(
    computeKeyedHash(config.hashSecret, limit.name, limit.subject),
  );
}

/** Counts one request against every limit, or against none if any is exhausted. */
export async function consumeRateLimits(
  dependencies: Dependencies,
  limits: RateLimit[],
): Promise<void> {
  const now = dependencies.clock.now();
  const references = limits.map(limit =>
    getCounterReference(dependencies, limit),
  );
  await dependencies.database.firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(...references);
    for (const [index, limit] of limits.entries()) {
      const stored = snapshots[index]?.data();
      const { requestCount, expiresAt } =
        stored && stored.expiresAt > now
          ? stored
          : {
              requestCount: 0,
              expiresAt: addMilliseconds(now, limit.windowMs),
            };
      if (requestCount >= limit.maxRequestCount) {
        throw createError(
          limit.reason ?? 'rate_limited',
          `limit of ${limit.maxRequestCount} ${limit.name} reached until ${expiresAt.toISOString()}`,
          { retryAfterSeconds: getRetryAfterSeconds(expiresAt, now) },
        );
      }
      transaction.set(getCounterReference(dependencies, limit), {
        requestCount: requestCount + 1,
        expiresAt,
      });
    }
  });
}

/** Undoes one `consumeRateLimits` for `limit`. */
export async function refundRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
): Promise<void> {
  await getCounterReference(dependencies, limit).update({
    requestCount: FieldValue.increment(-1),
  });
}
