import { TZDate } from '@date-fns/tz';
import type { AlarmScheduleSettings } from '../../../contracts/alarm';

/**
 * Returns the first occurrence strictly after `after`, or null if the schedule is disabled.
 * Each calendar day maps to one instant, so a time that a clock change skips or repeats runs once.
 */
export function getNextRunTime(
  { weekdays, time, enabled }: Omit<AlarmScheduleSettings, 'id' | 'action'>,
  timeZone: string,
  after: Date,
): Date | null {
  if (!enabled) {
    return null;
  }
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const local = new TZDate(after, timeZone);
  for (let dayOffset = 0; dayOffset <= 7; dayOffset++) {
    const [year, month, day] = [
      local.getFullYear(),
      local.getMonth(),
      local.getDate() + dayOffset,
    ];
    const weekday = new Date(Date.UTC(year, month, day)).getUTCDay();
    const occurrence = new Date(
      new TZDate(year, month, day, hours, minutes, timeZone).getTime(),
    );
    if (weekdays.includes(weekday) && occurrence > after) {
      return occurrence;
    }
  }
  return null;
}
