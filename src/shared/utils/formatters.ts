import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { TFunction } from 'i18next';
import type { Language } from '../../../contracts/accounts';
import { formatDistance, formatNumber } from '../../../contracts/numberFormat';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../contracts/time';

const NO_BREAK_SPACE = '\u00A0';
const DATE_LOCALES = { es, en: enUS };

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function formatTime(time: number | Date): string {
  return format(time, 'HH:mm');
}

export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${padNumber(minutes)}`;
}

export function formatSpeed(speedKmh: number): string {
  return `${Math.round(speedKmh)} km/h`;
}

/** Returns the formatters whose output depends on the language. */
export function createFormatters(t: TFunction, language: Language) {
  const formatPattern = (time: number | Date, pattern: string) =>
    format(time, pattern, { locale: DATE_LOCALES[language] });

  function findRelativeDayName(time: number): string | undefined {
    const dayNames = [t('time.yesterday'), t('time.today'), t('time.tomorrow')];
    return dayNames[differenceInCalendarDays(time, Date.now()) + 1];
  }

  function formatDay(time: number): string {
    return (
      findRelativeDayName(time) ?? formatPattern(time, t('time.dayPattern'))
    );
  }

  function formatAge(time: number, now: number): string {
    const ageMs = now - time;
    if (ageMs < MINUTE_MS) {
      return t('time.now');
    }
    if (ageMs < HOUR_MS) {
      return t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
    }
    return ageMs < DAY_MS
      ? t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) })
      : t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
  }

  function formatList(items: string[]): string {
    return items.length < 2
      ? items.join()
      : t('common.list', {
          first: items.slice(0, -1).join(', '),
          last: items.at(-1),
        });
  }

  return {
    formatDay,
    formatAge,
    formatList,
    formatDayAndTime: (time: number) =>
      t(findRelativeDayName(time) ? 'time.dayAndTime' : 'time.dateAndTime', {
        day: formatDay(time),
        time: formatTime(time),
      }),
    formatDate: (time: number | Date) =>
      formatPattern(
        time,
        t(isThisYear(time) ? 'time.datePattern' : 'time.dateWithYearPattern'),
      ),
    formatWeekday: (time: number | Date, width: 'narrow' | 'short' | 'long') =>
      formatPattern(
        time,
        { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' }[width],
      ),
    formatNumber: (value: number) => formatNumber(value, language),
    formatKilometers: (km: number) =>
      `${formatNumber(km, language)}${NO_BREAK_SPACE}km`,
    formatDistance: (distanceM: number) => formatDistance(distanceM, language),
  };
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? '';
}

export function getInitial(displayName: string): string {
  return [...displayName][0]?.toUpperCase() ?? '';
}
