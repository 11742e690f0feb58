import type { Transaction } from 'firebase-admin/firestore';
import {
  isSosPositionCurrent,
  type SosAlertDocument,
} from '../../../contracts/sos';
import { readAuthorizedContacts } from '../contacts/queries';
import { addNotification } from '../notifications/addNotification';
import {
  queryEmergencyNotifications,
  resolveNotifications,
} from '../notifications/emergencyNotifications';
import type { Database } from '../shared/database';
import { createError } from '../shared/errors';
import type { Caller, Handler } from '../shared/handlers';

async function readOwnAlert(
  transaction: Transaction,
  database: Database,
  caller: Caller,
  alertId: string,
): Promise<SosAlertDocument | undefined> {
  const alert = (await transaction.get(database.sosAlerts.doc(alertId))).data();
  if (alert && alert.userId !== caller.id) {
    throw createError(
      'permission_denied',
      `alertId "${alertId}" belongs to another user`,
    );
  }
  return alert;
}

/** Returns the alert's notifications, and the caller's contacts as they are now. */
function readRecipients(
  transaction: Transaction,
  database: Database,
  caller: Caller,
  alertId: string,
) {
  return Promise.all([
    transaction.get(
      queryEmergencyNotifications(database, caller.id).where(
        'refId',
        '==',
        alertId,
      ),
    ),
    readAuthorizedContacts(transaction, database, caller.id),
  ]);
}

/** Idempotent by `alertId`: a retry returns the stored status and notifies nobody again. */
export const sendSos: Handler<'sendSos'> = (dependencies, caller, input) => {
  const { database, clock } = dependencies;
  const now = clock.now();
  // A wrong phone clock must not refuse an SOS or date its notifications in the future.
  const ts = input.ts < now ? input.ts : now;
  const position =
    input.position &&
    isSosPositionCurrent(input.position.ts.getTime(), input.ts.getTime())
      ? input.position
      : null;

  return database.firestore.runTransaction(async transaction => {
    const stored = await readOwnAlert(
      transaction,
      database,
      caller,
      input.alertId,
    );
    if (stored) {
      return { status: stored.status };
    }
    const contacts = await readAuthorizedContacts(
      transaction,
      database,
      caller.id,
    );
    const status = contacts.length > 0 ? 'sent' : 'failed';
    transaction.set(database.sosAlerts.doc(input.alertId), {
      userId: caller.id,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
      ts: input.ts,
      status,
      createdAt: now,
    });
    for (const { userId, canSeeLocation } of contacts) {
      addNotification(transaction, dependencies, {
        userId,
        refId: input.alertId,
        ts,
        senderId: caller.id,
        position: canSeeLocation ? position : null,
        content: {
          type: 'sos',
          params: { senderName: caller.displayName, senderPhone: caller.phone },
        },
      });
    }
    return { status };
  });
};

/** Attaches the first position to an SOS that was sent without one. */
export const updateSosPosition: Handler<'updateSosPosition'> = (
  { database },
  caller,
  { alertId, position },
) =>
  database.firestore.runTransaction(async transaction => {
    const alert = await readOwnAlert(transaction, database, caller, alertId);
    if (!alert) {
      throw createError('not_found', `alertId "${alertId}" does not exist`);
    }
    if (alert.status !== 'sent' || alert.lat !== null) {
      return;
    }
    if (!isSosPositionCurrent(position.ts.getTime(), alert.ts.getTime())) {
      throw createError(
        'invalid_input',
        `position.ts "${position.ts.toISOString()}" is not within 2 minutes of the alert`,
      );
    }
    const [notifications, contacts] = await readRecipients(
      transaction,
      database,
      caller,
      alertId,
    );
    transaction.update(database.sosAlerts.doc(alertId), {
      lat: position.lat,
      lng: position.lng,
    });
    for (const notification of notifications.docs) {
      const { userId } = notification.data();
      if (
        contacts.some(
          contact => contact.userId === userId && contact.canSeeLocation,
        )
      ) {
        transaction.update(notification.ref, { position });
      }
    }
  });

/** A cancel that arrives before its send stores a cancelled alert, which the send then finds. */
export const cancelSos: Handler<'cancelSos'> = (
  dependencies,
  caller,
  { alertId },
) => {
  const { database, clock } = dependencies;
  return database.firestore.runTransaction(async transaction => {
    const alert = await readOwnAlert(transaction, database, caller, alertId);
    if (alert?.status === 'cancelled') {
      return;
    }
    const now = clock.now();
    const [notifications, contacts] = await readRecipients(
      transaction,
      database,
      caller,
      alertId,
    );
    transaction.set(database.sosAlerts.doc(alertId), {
      userId: caller.id,
      lat: null,
      lng: null,
      ts: alert?.ts ?? now,
      status: 'cancelled',
      createdAt: alert?.createdAt ?? now,
    });
    resolveNotifications(transaction, notifications, now);
    const alertedUserIds = notifications.docs.map(
      notification => notification.data().userId,
    );
    for (const { userId } of contacts.filter(contact =>
      alertedUserIds.includes(contact.userId),
    )) {
      addNotification(transaction, dependencies, {
        userId,
        refId: alertId,
        senderId: caller.id,
        content: {
          type: 'sos_cancelled',
          params: { senderName: caller.displayName },
        },
      });
    }
  });
};
