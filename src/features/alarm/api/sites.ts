import { isServiceOffered } from '../../../../contracts/accounts';
import { ALARM_EVENT_RETENTION_DAYS } from '../../../../contracts/alarm';
import { DAY_MS, HOUR_MS } from '../../../../contracts/time';
import { useCountry } from '../../../shared/hooks/useAccount';
import { useUserId } from '../../../shared/hooks/useEnvironment';
import { selectAll, useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { usePagedQuery } from '../../../shared/hooks/usePagedQuery';
import { defineLiveQuery } from '../../../shared/services/liveQueries';
import type {
  AlarmEvent,
  AlarmSchedule,
  AlarmSite,
  SiteGuest,
} from '../../../shared/types/documents';
import { sortByCreation } from '../../../shared/utils/arrays';

/** The rules refuse a query that could match events outside the retention period. */
const MAX_EVENT_AGE_MS = ALARM_EVENT_RETENTION_DAYS * DAY_MS - HOUR_MS;

/** The sites that the user owns or is a guest of. */
export function useSites() {
  return useLiveQuery(
    defineLiveQuery<AlarmSite>({
      collection: 'alarmSites',
      filters: [['memberIds', 'array-contains', useUserId()]],
    }),
    selectAll,
  );
}

/** The sites whose service is active and offered in the user's country, by name. */
export function useAvailableSites(): AlarmSite[] {
  const isOffered = isServiceOffered('home', useCountry());
  const sites = useSites().data ?? [];
  return sites
    .filter(site => isOffered && site.subscriptionActive)
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function useSchedules(siteId: string) {
  return useLiveQuery(
    defineLiveQuery<AlarmSchedule>({
      collection: `alarmSites/${siteId}/schedules`,
      orderBy: ['time', 'asc'],
    }),
    selectAll,
  );
}

export function useEventPages(siteId: string) {
  return usePagedQuery(limit =>
    defineLiveQuery<AlarmEvent>({
      collection: `alarmSites/${siteId}/events`,
      timeRange: { field: 'ts', maxAgeMs: MAX_EVENT_AGE_MS },
      orderBy: ['ts', 'desc'],
      limit,
    }),
  );
}

export function useGuests(siteId: string) {
  return useLiveQuery(
    defineLiveQuery<SiteGuest>({
      collection: 'siteGuests',
      filters: [
        ['ownerId', '==', useUserId()],
        ['siteId', '==', siteId],
      ],
    }),
    sortByCreation,
  );
}
