import { addMinutes } from 'date-fns/addMinutes';
import { MAX_ESCORT_MINUTES } from '../../../contracts/sharing';
import { createError } from '../shared/errors';
import type { Handler } from '../shared/handlers';
import { readOwnSession } from './sessions';

/** `endsAt` is absolute, so a retry extends only once. */
export const extendEscort: Handler<'extendEscort'> = async (
  { database, clock, taskScheduler },
  caller,
  { sessionId, endsAt },
) => {
  if (endsAt > addMinutes(clock.now(), MAX_ESCORT_MINUTES)) {
    throw createError(
      'escort_too_long',
      `endsAt "${endsAt.toISOString()}" is over ${MAX_ESCORT_MINUTES} minutes from now`,
    );
  }
  await database.firestore.runTransaction(async transaction => {
    const session = await readOwnSession(
      transaction,
      database,
      caller,
      sessionId,
    );
    if (
      session.kind !== 'escort' ||
      session.status !== 'active' ||
      !session.endsAt
    ) {
      throw createError(
        'session_not_active',
        `sessionId "${sessionId}" is not an active escort`,
      );
    }
    if (endsAt < session.endsAt) {
      throw createError(
        'invalid_input',
        `endsAt "${endsAt.toISOString()}" is before the current end, ${session.endsAt.toISOString()}`,
      );
    }
    transaction.update(database.shareSessions.doc(sessionId), { endsAt });
  });
  await taskScheduler.scheduleJob('expireShareSessions', endsAt);
};
