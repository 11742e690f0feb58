import { ALARM_EVENT_RETENTION_DAYS } from '../../contracts/alarm';
import { NOTIFICATION_RETENTION_DAYS } from '../../contracts/notifications';
import { DAY_MS } from '../../contracts/time';
import { TRIP_RETENTION_DAYS } from '../../contracts/trips';
import type { Dependencies } from './dependencies';
import { deleteDocuments } from './shared/paging';

export async function purgeExpiredData(
  { database }: Dependencies,
  now: Date,
): Promise<void> {
  const getCutoff = (dayCount: number) =>
    new Date(now.getTime() - dayCount * DAY_MS);
  const tripCutoff = getCutoff(TRIP_RETENTION_DAYS);
  const alertCutoff = getCutoff(NOTIFICATION_RETENTION_DAYS);
  await Promise.all([
    deleteDocuments(
      database.allTrips.where('startAt', '<', tripCutoff).select('startAt'),
    ),
    deleteDocuments(
      database.allFixChunks.where('startAt', '<', tripCutoff).select('startAt'),
    ),
    deleteDocuments(
      database.allAlarmEvents.where(
        'ts',
        '<',
        getCutoff(ALARM_EVENT_RETENTION_DAYS),
      ),
    ),
    deleteDocuments(
      database.notifications.where('createdAt', '<', alertCutoff),
    ),
    deleteDocuments(database.sosAlerts.where('createdAt', '<', alertCutoff)),
    deleteDocuments(database.shareSessions.where('closedAt', '<', alertCutoff)),
  ]);
}
