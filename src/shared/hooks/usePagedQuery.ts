import { useState } from 'react';
import type { LiveQuery } from '../services/liveQueries';
import { selectAll, useLiveQuery } from './useLiveQuery';

const PAGE_SIZE = 30;

/** Pages a live list by raising its limit, so that every loaded row stays current. */
export function usePagedQuery<Document>(
  createQuery: (limit: number) => LiveQuery<Document>,
) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const result = useLiveQuery(createQuery(limit), selectAll);
  return {
    result,
    loadNextPage() {
      if (result.data?.length === limit) {
        setLimit(limit + PAGE_SIZE);
      }
    },
  };
}
