import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { UserDocument } from '../../../contracts/accounts';
import { MINUTE_MS, SECOND_MS } from '../../../contracts/time';
import type { Dependencies, Subscriber } from '../dependencies';
import type { Writer } from '../shared/database';
import { logFailure } from '../shared/errors';
import { processDocuments } from '../shared/paging';
import type { OperatorRequest } from '../shared/records';

const FIRST_RETRY_DELAY_MS = 10 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

export function describeSubscriber(
  userId: string,
  { displayName, email, phone, country }: UserDocument,
): Subscriber {
  return { userId, name: displayName, email, phone, country };
}

/** Stores a request with its cause. Call `attemptOperatorRequest` after the commit. */
export function addOperatorRequest(
  writer: Writer,
  { database, clock }: Dependencies,
  requestId: string,
  request: OperatorRequest,
): void {
  writer.set(database.operatorRequests.doc(requestId), {
    ...request,
    failedAttemptCount: 0,
    nextAttemptAt: addMilliseconds(clock.now(), FIRST_RETRY_DELAY_MS),
  });
}

/** Sends a stored request and deletes it once accepted. A failure schedules a retry. */
export async function attemptOperatorRequest(
  dependencies: Dependencies,
  requestId: string,
): Promise<void> {
  const { database, clock, operationsCenter, taskScheduler } = dependencies;
  const reference = database.operatorRequests.doc(requestId);
  const request = (await reference.get()).data();
  if (!request) {
    return;
  }
  try {
    await (request.kind === 'emergency'
      ? operationsCenter.reportEmergency(requestId, request.emergency)
      : operationsCenter.requestDataDeletion(requestId, request.account));
    await reference.delete();
  } catch (error) {
    logFailure(`operator request ${requestId}`, error);
    const delayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** request.failedAttemptCount,
      MAX_RETRY_DELAY_MS,
    );
    const nextAttemptAt = addMilliseconds(clock.now(), delayMs);
    await reference.update({
      failedAttemptCount: request.failedAttemptCount + 1,
      nextAttemptAt,
    });
    await taskScheduler.scheduleJob('retryOperatorRequests', nextAttemptAt);
  }
}

export function retryOperatorRequests(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  return processDocuments(
    dependencies.database.operatorRequests.where('nextAttemptAt', '<=', now),
    ({ id }) => attemptOperatorRequest(dependencies, id),
  );
}
