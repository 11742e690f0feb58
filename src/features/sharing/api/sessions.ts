import { useUserId } from '../../../shared/hooks/useEnvironment';
import {
  selectAll,
  selectFirst,
  useLiveQuery,
} from '../../../shared/hooks/useLiveQuery';
import { defineLiveQuery } from '../../../shared/services/liveQueries';
import type { LivePoint, ShareSession } from '../../../shared/types/documents';

/** The user's active sessions, and expired escorts that await an answer. */
export function createOpenSessionsQuery(userId: string) {
  return defineLiveQuery<ShareSession>({
    collection: 'shareSessions',
    filters: [
      ['userId', '==', userId],
      ['closedAt', '==', null],
    ],
  });
}

/** Other people's active sessions of which the user is a recipient. */
export function useIncomingSessions() {
  const query = defineLiveQuery<ShareSession>({
    collection: 'shareSessions',
    filters: [
      ['recipientIds', 'array-contains', useUserId()],
      ['status', '==', 'active'],
    ],
  });
  return useLiveQuery(query, selectAll);
}

/** Only for a session's viewers. Another person's position is never stored on the phone. */
export function useLivePoint(sessionId: string) {
  const query = defineLiveQuery<LivePoint>({
    collection: `shareSessions/${sessionId}/livePoints`,
    documentId: 'latest',
    isTransient: true,
  });
  return useLiveQuery(query, selectFirst);
}
