import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import {
  CHUNK_DURATION_MS,
  getChunkStartMs,
} from '../../../../contracts/fixChunks';
import { DAY_MS, MAX_CLOCK_SKEW_MS } from '../../../../contracts/time';
import { TRIP_RETENTION_DAYS } from '../../../../contracts/trips';
import { selectAll, useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { defineLiveQuery } from '../../../shared/services/liveQueries';
import type { FixChunk, Trip } from '../../../shared/types/documents';

/** The rules refuse a query that could match data outside the retention period. */
const MAX_AGE_MS = TRIP_RETENTION_DAYS * DAY_MS - MAX_CLOCK_SKEW_MS;

/** Returns the trips that started on the phone's calendar day of `timeMs`, latest first. */
export function useTripsOfDay(vehicleId: string, timeMs: number) {
  const query = defineLiveQuery<Trip>({
    collection: `vehicles/${vehicleId}/trips`,
    timeRange: {
      field: 'startAt',
      maxAgeMs: MAX_AGE_MS,
      fromMs: startOfDay(timeMs).getTime(),
      toMs: startOfDay(addDays(timeMs, 1)).getTime(),
    },
    orderBy: ['startAt', 'desc'],
  });
  return useLiveQuery(query, selectAll);
}

/** A long trip's chunks take megabytes, so they are not stored on the phone. */
export function useTripChunks({ vehicleId, startAt, endAt }: Trip) {
  const query = defineLiveQuery<FixChunk>({
    collection: `vehicles/${vehicleId}/fixChunks`,
    timeRange: {
      field: 'startAt',
      maxAgeMs: MAX_AGE_MS,
      fromMs: getChunkStartMs(startAt),
      toMs: getChunkStartMs(endAt) + CHUNK_DURATION_MS,
    },
    isTransient: true,
  });
  return useLiveQuery(query, selectAll);
}
