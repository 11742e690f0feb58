import type { Transaction } from 'firebase-admin/firestore';
import {
  isSubscriptionActive,
  type ServiceKind,
} from '../../../contracts/accounts';
import type { Database } from '../shared/database';
import { createError } from '../shared/errors';

export function getSubscriptionReference(
  database: Database,
  userId: string,
  kind: ServiceKind,
) {
  return database.subscriptions.doc(`${userId}_${kind}`);
}

export function createSubscriptionError(kind: ServiceKind) {
  return createError(
    'subscription_required',
    `the owner has no active subscription of kind "${kind}"`,
  );
}

export async function requireSubscription(
  database: Database,
  userId: string,
  kind: ServiceKind,
  transaction?: Transaction,
): Promise<void> {
  const reference = getSubscriptionReference(database, userId, kind);
  const snapshot = await (transaction
    ? transaction.get(reference)
    : reference.get());
  if (!isSubscriptionActive(snapshot.data())) {
    throw createSubscriptionError(kind);
  }
}
