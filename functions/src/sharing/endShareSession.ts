import {
  queryEmergencyNotifications,
  resolveNotifications,
} from '../notifications/emergencyNotifications';
import type { Handler } from '../shared/handlers';
import { notifyRecipients, readOwnSession, stopSharing } from './sessions';

/** Ends an active session, or answers an expired escort. A repeated call changes nothing. */
export const endShareSession: Handler<'endShareSession'> = (
  dependencies,
  caller,
  { sessionId, endReason },
) => {
  const { database, clock } = dependencies;
  return database.firestore.runTransaction(async transaction => {
    const session = await readOwnSession(
      transaction,
      database,
      caller,
      sessionId,
    );
    if (session.closedAt) {
      return;
    }
    const now = clock.now();
    if (session.status === 'expired') {
      const alerts = await transaction.get(
        queryEmergencyNotifications(database, caller.id).where(
          'refId',
          '==',
          sessionId,
        ),
      );
      resolveNotifications(transaction, alerts, now);
    }
    stopSharing(transaction, database, sessionId, {
      status: 'ended',
      closedAt: now,
    });
    if (session.kind === 'escort') {
      notifyRecipients(transaction, dependencies, session, {
        type: endReason === 'arrived' ? 'escort_arrived' : 'escort_cancelled',
        params: { senderName: caller.displayName },
      });
    }
  });
};
