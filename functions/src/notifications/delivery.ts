import { addMilliseconds } from 'date-fns/addMilliseconds';
import { FieldValue } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import type { UserDocument } from '../../../contracts/accounts';
import { getUrgency, isMuted } from '../../../contracts/notifications';
import { describeNotification } from '../../../contracts/notificationText';
import { DAY_MS, MINUTE_MS } from '../../../contracts/time';
import type { Dependencies } from '../dependencies';
import { logFailure } from '../shared/errors';
import { processDocuments } from '../shared/paging';
import type { DeliveryChannel, NotificationRecord } from '../shared/records';
import { renderAlertEmail } from './alertEmail';

const RETRY_COUNT = 3;
/** Longer than four timed-out attempts with their backoff. */
const LEASE_MS = 2 * MINUTE_MS;
const EMAIL_RETRY_PERIOD_MS = DAY_MS;

interface Delivery {
  notificationId: string;
  notification: NotificationRecord;
  recipient: UserDocument;
}

async function sendPush(
  { database, pushGateway }: Dependencies,
  { notificationId, notification, recipient }: Delivery,
): Promise<void> {
  const { userId, type, refId } = notification;
  const tokens = await database.pushTokens.where('userId', '==', userId).get();
  if (!tokens.empty) {
    await pushGateway.send(userId, {
      notificationId,
      type,
      refId,
      urgency: getUrgency(type),
      tokens: tokens.docs.map(snapshot => snapshot.data().token),
      ...describeNotification(notification, recipient.language),
    });
  }
}

function sendEmail(
  { mailer }: Dependencies,
  { notification, recipient }: Delivery,
): Promise<void> {
  return mailer.send(renderAlertEmail(recipient, notification));
}

/** Returns whether the channel is finished. Only a failed e-mail is tried again later. */
async function attemptChannel(
  dependencies: Dependencies,
  delivery: Delivery,
  channel: DeliveryChannel,
  now: Date,
): Promise<boolean> {
  const sendMessage = channel === 'push' ? sendPush : sendEmail;
  try {
    await pRetry(() => sendMessage(dependencies, delivery), {
      retries: RETRY_COUNT,
      minTimeout: dependencies.config.deliveryRetryDelayMs,
    });
    return true;
  } catch (error) {
    logFailure(
      `${channel} delivery of notification ${delivery.notificationId}`,
      error,
    );
    return (
      channel === 'push' ||
      now >=
        addMilliseconds(delivery.notification.createdAt, EMAIL_RETRY_PERIOD_MS)
    );
  }
}

/** Returns the notification if it is due, and keeps other runs from taking it for LEASE_MS. */
function leaseNotification(
  { database }: Dependencies,
  notificationId: string,
  now: Date,
): Promise<NotificationRecord | null> {
  const reference = database.notifications.doc(notificationId);
  return database.firestore.runTransaction(async transaction => {
    const notification = (await transaction.get(reference)).data();
    if (!notification?.nextAttemptAt || notification.nextAttemptAt > now) {
      return null;
    }
    transaction.update(reference, {
      nextAttemptAt: addMilliseconds(now, LEASE_MS),
    });
    return notification;
  });
}

/** Sends a notification on its pending channels, in parallel. Safe to call repeatedly. */
export async function deliverNotification(
  dependencies: Dependencies,
  notificationId: string,
  now: Date,
): Promise<void> {
  const { database } = dependencies;
  const reference = database.notifications.doc(notificationId);
  const notification = await leaseNotification(
    dependencies,
    notificationId,
    now,
  );
  if (!notification) {
    return;
  }
  const recipient = (
    await database.users.doc(notification.userId).get()
  ).data();
  if (
    !recipient ||
    isMuted(notification.type, recipient.notificationPreferences)
  ) {
    await reference.update({ pendingChannels: [], nextAttemptAt: null });
    return;
  }
  const delivery = { notificationId, notification, recipient };
  const pendingChannels = new Set(notification.pendingChannels);
  await Promise.all(
    notification.pendingChannels.map(async channel => {
      if (await attemptChannel(dependencies, delivery, channel, now)) {
        pendingChannels.delete(channel);
        await reference.update({
          pendingChannels: FieldValue.arrayRemove(channel),
          ...(pendingChannels.size === 0 && { nextAttemptAt: null }),
        });
      }
    }),
  );
}

/** Covers a lost trigger, a crash during delivery and an SMTP outage. */
export function deliverPendingNotifications(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  return processDocuments(
    dependencies.database.notifications.where('nextAttemptAt', '<=', now),
    ({ id }) => deliverNotification(dependencies, id, now),
  );
}
