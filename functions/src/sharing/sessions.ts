import type { Transaction } from 'firebase-admin/firestore';
import type { NotificationContent } from '../../../contracts/notifications';
import type {
  PhonePosition,
  ShareSessionDocument,
} from '../../../contracts/sharing';
import type { AuthorizedContact } from '../contacts/queries';
import type { Dependencies } from '../dependencies';
import { addNotification } from '../notifications/addNotification';
import type { Database } from '../shared/database';
import { createError } from '../shared/errors';
import type { Caller } from '../shared/handlers';

export interface ShareSession extends ShareSessionDocument {
  id: string;
}

export function queryOpenSessions(database: Database, userId: string) {
  return database.shareSessions
    .where('userId', '==', userId)
    .where('closedAt', '==', null);
}

export async function readOwnSession(
  transaction: Transaction,
  database: Database,
  caller: Caller,
  sessionId: string,
): Promise<ShareSession> {
  const session = (
    await transaction.get(database.shareSessions.doc(sessionId))
  ).data();
  if (session?.userId !== caller.id) {
    throw createError(
      'not_found',
      `sessionId "${sessionId}" is not a session of the caller`,
    );
  }
  return { ...session, id: sessionId };
}

/** Tracking reaches every contact who may see the location; an escort, the contacts chosen for it. */
export function computeAudience(
  session: Pick<
    ShareSessionDocument,
    'kind' | 'status' | 'shareLocation' | 'audience'
  >,
  contacts: AuthorizedContact[],
) {
  const recipients = contacts.filter(contact =>
    session.kind === 'tracking'
      ? contact.canSeeLocation
      : session.audience.includes(contact.contactId),
  );
  const isSharing = session.status === 'active' && session.shareLocation;
  return {
    audience: recipients.map(({ contactId }) => contactId),
    recipientIds: recipients.map(({ userId }) => userId),
    viewerIds: recipients
      .filter(({ canSeeLocation }) => isSharing && canSeeLocation)
      .map(({ userId }) => userId),
  };
}

/** Notifies every recipient; only viewers get `position`. */
export function notifyRecipients(
  transaction: Transaction,
  dependencies: Dependencies,
  session: ShareSession,
  content: NotificationContent,
  position: PhonePosition | null = null,
): void {
  for (const userId of session.recipientIds) {
    addNotification(transaction, dependencies, {
      userId,
      refId: session.id,
      senderId: session.userId,
      content,
      position: session.viewerIds.includes(userId) ? position : null,
    });
  }
}

/** Deletes the live point and clears the viewers, which also cuts off their open listeners. */
export function stopSharing(
  transaction: Transaction,
  database: Database,
  sessionId: string,
  changes: Pick<ShareSessionDocument, 'status' | 'closedAt'>,
): void {
  transaction.update(database.shareSessions.doc(sessionId), {
    ...changes,
    viewerIds: [],
  });
  transaction.delete(database.getLivePoint(sessionId));
}
