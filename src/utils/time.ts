import dayjs, { type ConfigType, type Dayjs } from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import { i18n } from '../i18n';
import { getServerTime } from './serverClock';

dayjs.extend(utc);
dayjs.extend(timezone);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DEFAULT_TIME_ZONE = 'Asia/Shanghai';
export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';

export function convertToZone(instant: ConfigType, timeZone: string): Dayjs {
  return dayjs(instant).tz(timeZone);
}

/** Returns the calendar date, as `YYYY-MM-DD`, that `instant` has in `timeZone`. */
export function getLocalDate(instant: ConfigType, timeZone: string): string {
  return convertToZone(instant, timeZone).format(DATE_FORMAT);
}

/** Parses a `YYYY-MM-DD` date for calendar arithmetic that no zone affects. */
export function parseLocalDate(localDate: string): Dayjs {
  return dayjs.utc(localDate);
}

/** Returns the ISO instant at which clocks in `timeZone` show `localDate` and `localTime`. */
export function convertToInstant(localDate: string, localTime: string, timeZone: string): string {
  return dayjs.tz(`${localDate} ${localTime}`, timeZone).toISOString();
}

export function formatTime(instant: ConfigType, timeZone: string): string {
  return convertToZone(instant, timeZone).format(TIME_FORMAT);
}

/** Formats a `YYYY-MM-DD` date relative to today in `timeZone`: "Yesterday", "18 Dec". */
export function formatLocalDate(localDate: string, timeZone: string): string {
  const date = parseLocalDate(localDate);
  const today = parseLocalDate(getLocalDate(getServerTime(), timeZone));
  const dayOffset = date.diff(today, 'day');
  if (dayOffset === 0) return i18n.t('common.time.today');
  if (dayOffset === -1) return i18n.t('common.time.yesterday');
  if (dayOffset === 1) return i18n.t('common.time.tomorrow');
  return date.format(
    i18n.t(date.year() === today.year() ? 'common.time.dayFormat' : 'common.time.dateFormat'),
  );
}

export function formatDate(instant: ConfigType, timeZone: string): string {
  return formatLocalDate(getLocalDate(instant, timeZone), timeZone);
}

export function formatDateTime(instant: ConfigType, timeZone: string): string {
  return `${formatDate(instant, timeZone)} ${formatTime(instant, timeZone)}`;
}

/** Like `formatDateTime`, but without the date for an instant of today. */
export function formatRecentTime(instant: ConfigType, timeZone: string): string {
  const isToday = getLocalDate(instant, timeZone) === getLocalDate(getServerTime(), timeZone);
  return isToday ? formatTime(instant, timeZone) : formatDateTime(instant, timeZone);
}

/** Formats a duration in its largest whole unit: "8 s", "17 min", "3 h", "2 d". */
export function formatDuration(durationMs: number): string {
  const countUnits = (unitMs: number): { count: number } => ({
    count: Math.max(0, Math.floor(durationMs / unitMs)),
  });
  if (durationMs < MINUTE_MS) return i18n.t('common.time.seconds', countUnits(SECOND_MS));
  if (durationMs < HOUR_MS) return i18n.t('common.time.minutes', countUnits(MINUTE_MS));
  if (durationMs < 2 * DAY_MS) return i18n.t('common.time.hours', countUnits(HOUR_MS));
  return i18n.t('common.time.days', countUnits(DAY_MS));
}

export function formatGreeting(instant: ConfigType, timeZone: string): string {
  const hour = convertToZone(instant, timeZone).hour();
  if (hour >= 5 && hour < 12) return i18n.t('common.greeting.morning');
  return i18n.t(hour >= 12 && hour < 18 ? 'common.greeting.afternoon' : 'common.greeting.evening');
}
