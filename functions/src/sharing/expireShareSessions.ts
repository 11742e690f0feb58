import type { Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { processDocuments } from '../shared/paging';
import { notifyRecipients, stopSharing, type ShareSession } from './sessions';

/** An expired escort alerts its recipients and stays open until the user answers. */
export async function expireSession(
  transaction: Transaction,
  dependencies: Dependencies,
  session: ShareSession,
  now: Date,
): Promise<void> {
  const { database } = dependencies;
  if (session.kind === 'escort') {
    const lastPosition = (
      await transaction.get(database.getLivePoint(session.id))
    ).data();
    const params = {
      senderName: session.userName,
      senderPhone: session.userPhone,
    };
    notifyRecipients(
      transaction,
      dependencies,
      session,
      { type: 'escort_expired', params },
      lastPosition,
    );
  }
  stopSharing(transaction, database, session.id, {
    status: 'expired',
    closedAt: session.kind === 'escort' ? null : now,
  });
}

export function expireShareSessions(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  const { database } = dependencies;
  return processDocuments(
    database.shareSessions
      .where('status', '==', 'active')
      .where('endsAt', '<=', now),
    ({ id, ref }) =>
      database.firestore.runTransaction(async transaction => {
        const session = (await transaction.get(ref)).data();
        if (
          session?.status === 'active' &&
          session.endsAt &&
          session.endsAt <= now
        ) {
          await expireSession(
            transaction,
            dependencies,
            { ...session, id },
            now,
          );
        }
      }),
  );
}
