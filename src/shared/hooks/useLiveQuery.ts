import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { syncQuery, type LiveQuery } from '../services/liveQueries';
import type { RequestError } from '../services/requestError';
import { useServices } from './useEnvironment';

export interface LiveResult<Data> {
  /** Undefined until stored or server data is available. */
  data: Data | undefined;
  error: RequestError | null;
  /** Returns when the server last confirmed the data. */
  getUpdatedAt(): number;
  retry(): void;
}

export function selectAll<Document>(documents: Document[]): Document[] {
  return documents;
}

export function selectFirst<Document>(documents: Document[]): Document | null {
  return documents[0] ?? null;
}

/** Listens to `query` while mounted, and re-renders only when the selected data changes. */
export function useLiveQuery<Document, Data>(
  query: LiveQuery<Document>,
  select: (documents: Document[]) => Data,
): LiveResult<Data> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const [error, setError] = useState<RequestError | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const [spec] = query.queryKey;
  // A paged list keeps its rows while the next page loads.
  const { data } = useQuery({
    ...query,
    select,
    placeholderData: spec.limit ? keepPreviousData : undefined,
  });

  const specJson = JSON.stringify(spec);
  useEffect(
    () => syncQuery({ backend, queryClient }, JSON.parse(specJson), setError),
    [backend, queryClient, specJson, retryCount],
  );

  return {
    data,
    error,
    getUpdatedAt: () =>
      queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0,
    retry() {
      setError(null);
      setRetryCount(retryCount + 1);
    },
  };
}
