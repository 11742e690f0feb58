import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { DAY_MS } from '../../../contracts/time';
import type { Unsubscribe } from '../types/backend';
import type { KeyValueStorage } from '../types/services';

/** Change it when a cached document's shape changes; the stored cache is then refetched. */
const CACHE_FORMAT_VERSION = '1';
const MAX_UNUSED_AGE_MS = 30 * DAY_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity },
      // A mutation's input can hold a PIN, so it is never paused for later or kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function shouldStoreQuery(query: Query): boolean {
  const { status, dataUpdatedAt } = query.state;
  const isInUse =
    query.getObserversCount() > 0 ||
    Date.now() - dataUpdatedAt < MAX_UNUSED_AGE_MS;
  return status === 'success' && isInUse && !query.meta?.isTransient;
}

/** Restores the stored cache, then saves each change until unsubscribed. */
export function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): [Unsubscribe, restored: Promise<void>] {
  return persistQueryClient({
    queryClient,
    maxAge: Infinity,
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery },
    persister: createAsyncStoragePersister({
      storage,
      key: 'queries',
      // `position` is the field in which a notification holds another person's location.
      serialize: client =>
        JSON.stringify(client, (key, value: unknown) =>
          key === 'position' ? null : value,
        ),
    }),
  });
}
