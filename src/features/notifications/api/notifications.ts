import { useMutation } from '@tanstack/react-query';
import { useServices, useUserId } from '../../../shared/hooks/useEnvironment';
import {
  selectAll,
  selectFirst,
  useLiveQuery,
} from '../../../shared/hooks/useLiveQuery';
import { usePagedQuery } from '../../../shared/hooks/usePagedQuery';
import { defineLiveQuery } from '../../../shared/services/liveQueries';
import type { Backend } from '../../../shared/types/backend';
import type { AppNotification } from '../../../shared/types/documents';

const MAX_UNREAD_COUNT = 200;

/** Ordered by arrival, so that an alert with an old `ts` is still among the newest. */
export function createUnreadQuery(userId: string) {
  return defineLiveQuery<AppNotification>({
    collection: 'notifications',
    filters: [
      ['userId', '==', userId],
      ['read', '==', false],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: MAX_UNREAD_COUNT,
  });
}

export function useUnreadNotifications(): AppNotification[] {
  return useLiveQuery(createUnreadQuery(useUserId()), selectAll).data ?? [];
}

/** Returns the IDs of a vehicle's unread movement and tamper alerts, latest first. */
export function useUnreadTheftAlertIds(vehicleId: string): string[] {
  const selectIds = (notifications: AppNotification[]) =>
    notifications
      .filter(
        ({ refId, type }) =>
          refId === vehicleId && (type === 'moved_parked' || type === 'tamper'),
      )
      .map(({ id }) => id);
  return useLiveQuery(createUnreadQuery(useUserId()), selectIds).data ?? [];
}

export function useNotificationPages() {
  const userId = useUserId();
  return usePagedQuery(limit =>
    defineLiveQuery<AppNotification>({
      collection: 'notifications',
      filters: [['userId', '==', userId]],
      orderBy: ['ts', 'desc'],
      limit,
    }),
  );
}

/** Until the server replies, and offline, it uses the copy in the unread list. */
export function useNotification(notificationId: string) {
  const result = useLiveQuery(
    defineLiveQuery<AppNotification>({
      collection: 'notifications',
      documentId: notificationId,
    }),
    selectFirst,
  );
  const unreadCopy = useUnreadNotifications().find(
    ({ id }) => id === notificationId,
  );
  return result.data === undefined ? { ...result, data: unreadCopy } : result;
}

/** Returns the names of the contacts who answered an SOS or an expired escort. */
export function useAcknowledgerNames(refId: string): string[] {
  const query = defineLiveQuery<
    Extract<AppNotification, { type: 'alert_acknowledged' }>
  >({
    collection: 'notifications',
    filters: [
      ['userId', '==', useUserId()],
      ['type', '==', 'alert_acknowledged'],
      ['refId', '==', refId],
    ],
  });
  return (
    useLiveQuery(query, notifications =>
      notifications.map(({ params }) => params.senderName),
    ).data ?? []
  );
}

export function markNotificationRead(
  backend: Backend,
  notificationId: string,
): Promise<void> {
  return backend.updateDocument(`notifications/${notificationId}`, {
    read: true,
  });
}

export function useMarkRead() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (notificationIds: string[]) =>
      Promise.all(notificationIds.map(id => markNotificationRead(backend, id))),
  });
}
