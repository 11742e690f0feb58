import type { QuerySnapshot, Transaction } from 'firebase-admin/firestore';
import { EMERGENCY_TYPES, isEmergency } from '../../../contracts/notifications';
import { queryAuthorizedContacts } from '../contacts/queries';
import type { Database } from '../shared/database';
import { createError } from '../shared/errors';
import type { Handler } from '../shared/handlers';
import type { NotificationRecord } from '../shared/records';
import { addNotification } from './addNotification';

export function queryEmergencyNotifications(
  database: Database,
  senderId: string,
) {
  return database.notifications
    .where('senderId', '==', senderId)
    .where('type', 'in', EMERGENCY_TYPES);
}

/** Marks the emergency as over for every recipient, and erases its position. */
export function resolveNotifications(
  transaction: Transaction,
  notifications: QuerySnapshot<NotificationRecord>,
  now: Date,
): void {
  notifications.forEach(({ ref }) =>
    transaction.update(ref, { position: null, resolvedAt: now }),
  );
}

export const acknowledgeAlert: Handler<'acknowledgeAlert'> = async (
  dependencies,
  caller,
  { notificationId },
) => {
  const { database, clock } = dependencies;
  const reference = database.notifications.doc(notificationId);
  await database.firestore.runTransaction(async transaction => {
    const notification = (await transaction.get(reference)).data();
    if (
      notification?.userId !== caller.id ||
      !notification.senderId ||
      !isEmergency(notification)
    ) {
      throw createError(
        'not_found',
        `notificationId "${notificationId}" is not an SOS or expired escort sent to the caller`,
      );
    }
    if (notification.acknowledgedAt) {
      return;
    }
    const links = await transaction.get(
      queryAuthorizedContacts(database, notification.senderId).where(
        'contactUserId',
        '==',
        caller.id,
      ),
    );
    if (links.empty) {
      throw createError(
        'contact_not_authorized',
        `the sender of notificationId "${notificationId}" no longer has the caller as a contact`,
      );
    }
    transaction.update(reference, { acknowledgedAt: clock.now(), read: true });
    addNotification(transaction, dependencies, {
      userId: notification.senderId,
      refId: notification.refId,
      eventKey: caller.id,
      senderId: caller.id,
      content: {
        type: 'alert_acknowledged',
        params: { senderName: caller.displayName },
      },
    });
  });
};
