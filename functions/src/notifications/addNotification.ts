import {
  getUrgency,
  type NotificationContent,
} from '../../../contracts/notifications';
import type { PhonePosition } from '../../../contracts/sharing';
import type { Dependencies } from '../dependencies';
import type { Writer } from '../shared/database';
import { deriveId } from '../shared/hashing';

interface NewNotification {
  userId: string;
  refId: string;
  content: NotificationContent;
  /** Distinguishes events of one type on one subject. Omit it if there can be only one. */
  eventKey?: string | number;
  ts?: Date;
  senderId?: string;
  position?: PhonePosition | null;
}

/** Writes a notification with its cause. The ID is deterministic, so a retry adds no duplicate. */
export function addNotification(
  writer: Writer,
  { database, clock }: Dependencies,
  notification: NewNotification,
): void {
  const now = clock.now();
  const {
    userId,
    refId,
    content,
    eventKey = '',
    ts = now,
    senderId = null,
    position = null,
  } = notification;
  const notificationId = `${content.type}_${deriveId(userId, refId, eventKey)}`;
  writer.set(database.notifications.doc(notificationId), {
    ...content,
    userId,
    refId,
    ts,
    createdAt: now,
    read: false,
    senderId,
    position,
    acknowledgedAt: null,
    resolvedAt: null,
    pendingChannels:
      getUrgency(content.type) === 'critical' ? ['push', 'email'] : ['push'],
    nextAttemptAt: now,
  });
}
