// When rounds and work orders are due.
import { formatDate, formatDateTime, formatLocalDate, formatTime, getLocalDate } from './time';
import { i18n } from '../i18n';
import type { RoundRead, WorkOrderRead } from '../types/api';

/** The time at which work is due if only its date is given. */
export const END_OF_DAY = '23:59';

/** Fits "Today" into a phrase. A date starts with a digit, so its month keeps its capital. */
function lowercaseInitial(dateText: string): string {
  return dateText.replace(/^./, (letter) => letter.toLowerCase());
}

export function formatDueDate({ dueDate, timeZone }: RoundRead): string {
  const time = lowercaseInitial(formatLocalDate(dueDate, timeZone));
  return i18n.t('workOrders.shortDueTime', { time });
}

export function formatDueTime({ dueAt, timeZone }: WorkOrderRead): string | undefined {
  if (dueAt === null) return undefined;
  return i18n.t('workOrders.dueTime', { time: lowercaseInitial(formatDateTime(dueAt, timeZone)) });
}

/** Gives only the time of an order that is due today, and only the date of any other. */
export function formatShortDueTime(
  { dueAt, timeZone }: WorkOrderRead,
  now: number,
): string | undefined {
  if (dueAt === null) return undefined;
  const isToday = getLocalDate(dueAt, timeZone) === getLocalDate(now, timeZone);
  const time = isToday ? formatTime(dueAt, timeZone) : formatDate(dueAt, timeZone);
  return i18n.t('workOrders.shortDueTime', { time: lowercaseInitial(time) });
}
