import { DATE_FORMAT, parseLocalDate } from './time';
import { i18n } from '../i18n';

export const PERIOD_UNITS = ['day', 'month', 'year'] as const;
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** A calendar day, month or year. `from` and `to` are local dates, and both are included. */
export interface Period {
  unit: PeriodUnit;
  from: string;
  to: string;
}

export function getPeriod(unit: PeriodUnit, localDate: string): Period {
  const date = parseLocalDate(localDate);
  return {
    unit,
    from: date.startOf(unit).format(DATE_FORMAT),
    to: date.endOf(unit).format(DATE_FORMAT),
  };
}

export function shiftPeriod({ unit, from }: Period, offset: number): Period {
  return getPeriod(unit, parseLocalDate(from).add(offset, unit).format(DATE_FORMAT));
}

/** Returns the last day of `period`, or yesterday if `period` is unfinished. */
export function getLastFinishedDay(period: Period, today: string): string {
  return period.to < today ? period.to : shiftPeriod(getPeriod('day', today), -1).to;
}

/** Formats `localDate` with its weekday: "Fri 18 Dec". */
export function formatWeekdayDate(
  localDate: string,
  format: string = i18n.t('common.time.dayFormat'),
): string {
  const date = parseLocalDate(localDate);
  // Day.js numbers Sunday 0, and the API 7.
  const weekday = i18n.t(`energy.weekdays.${WEEKDAYS[date.day() - 1] ?? 7}`);
  return i18n.t('energy.weekdayDate', { weekday, date: date.format(format) });
}

/** "Fri 18 Dec 2026", "December 2026" or "2026". */
export function formatPeriod({ unit, from }: Period): string {
  const date = parseLocalDate(from);
  if (unit === 'year') return date.format(i18n.t('energy.nameFormats.year'));
  if (unit === 'month') return date.format(i18n.t('common.time.monthFormat'));
  return formatWeekdayDate(from, i18n.t('common.time.dateFormat'));
}

/** "18 Dec", "December" or "2026". */
export function formatPeriodName({ unit, from }: Period): string {
  return parseLocalDate(from).format(i18n.t(`energy.nameFormats.${unit}`));
}
