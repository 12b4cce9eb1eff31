import { formatLocalDate, getLocalDate, parseLocalDate } from './time';
import { i18n } from '../i18n';
import type { RoundRead } from '../types/api';

export function formatDueDate({ dueDate, timeZone }: RoundRead): string {
  const today = parseLocalDate(getLocalDate(Date.now(), timeZone));
  const date = formatLocalDate(dueDate, timeZone);
  // "Today" and its neighbours are lowercase within a phrase. A month's name is not.
  const isRelative = Math.abs(parseLocalDate(dueDate).diff(today, 'day')) <= 1;
  return i18n.t('inspections.dueDate', { date: isRelative ? date.toLowerCase() : date });
}
