import {
  queryOptions,
  QueryObserver,
  skipToken,
  type QueryClient,
} from '@tanstack/react-query';
import { SECOND_MS } from '../../../contracts/time';
import type { Backend, QuerySpec, Unsubscribe } from '../types/backend';
import { RequestError } from './requestError';

const RESTART_DELAY_MS = 10 * SECOND_MS;
/** Firestore also serves its cache for a moment while it is connected. */
const UNREACHABLE_DELAY_MS = 3 * SECOND_MS;

/** Returns TanStack Query options for a query whose data a listener supplies. */
export function defineLiveQuery<Document>(spec: QuerySpec) {
  return queryOptions<Document[], Error, Document[], [QuerySpec]>({
    queryKey: [spec],
    queryFn: skipToken,
    gcTime: spec.isTransient ? 0 : Infinity,
    meta: { isTransient: spec.isTransient },
  });
}

export type LiveQuery<Document> = ReturnType<typeof defineLiveQuery<Document>>;

export interface DataSource {
  backend: Backend;
  queryClient: QueryClient;
}

/**
 * Feeds server-confirmed snapshots into the query cache, and restarts a listener that fails.
 * `onErrorChange` gets null whenever the data is current.
 */
export function syncQuery(
  { backend, queryClient }: DataSource,
  spec: QuerySpec,
  onErrorChange?: (error: RequestError | null) => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopListener = startListener();

  function startListener(): Unsubscribe {
    return backend.watchQuery(spec, {
      onSnapshot({ documents, isFromCache }) {
        clearTimeout(timer);
        if (isFromCache) {
          const error = new RequestError(
            'network',
            `the listener on ${spec.collection} has no connection`,
          );
          timer = setTimeout(
            () => onErrorChange?.(error),
            UNREACHABLE_DELAY_MS,
          );
          return;
        }
        queryClient.setQueryData([spec], documents);
        onErrorChange?.(null);
      },
      onError(error) {
        clearTimeout(timer);
        if (error.reason === 'permission_denied') {
          queryClient.setQueryData([spec], []);
        }
        onErrorChange?.(error);
        timer = setTimeout(() => {
          stopListener = startListener();
        }, RESTART_DELAY_MS);
      },
    });
  }

  return () => {
    clearTimeout(timer);
    stopListener();
  };
}

/** For modules outside React. Reports the stored data, if any, and then each change. */
export function watchLiveQuery<Document>(
  source: DataSource,
  query: LiveQuery<Document>,
  listener: (documents: Document[]) => void,
): Unsubscribe {
  const observer = new QueryObserver(source.queryClient, {
    ...query,
    notifyOnChangeProps: ['data'],
  });
  const reportResult = ({ data }: { data: Document[] | undefined }) =>
    data && listener(data);
  const stopObserving = observer.subscribe(reportResult);
  reportResult(observer.getCurrentResult());
  const stopSyncing = syncQuery(source, query.queryKey[0]);
  return () => {
    stopSyncing();
    stopObserving();
  };
}
