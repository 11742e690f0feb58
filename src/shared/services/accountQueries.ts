import type { Profile, Subscription } from '../types/documents';
import { defineLiveQuery } from './liveQueries';

export function createProfileQuery(userId: string) {
  return defineLiveQuery<Profile>({ collection: 'users', documentId: userId });
}

export function createSubscriptionsQuery(userId: string) {
  return defineLiveQuery<Subscription>({
    collection: 'subscriptions',
    filters: [['userId', '==', userId]],
  });
}
