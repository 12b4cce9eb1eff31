import type { LocalRate } from './energyActions';
import { ENERGY_UNITS } from './energyFormats';
import { WEEKDAYS } from './energyPeriods';
import { formatNumber } from './numbers';
import { quantityRule } from './quantityRule';
import { numberRule } from './validation';
import { i18n } from '../i18n';
import type { EnergyRateCreate, OpeningHoursRead } from '../types/api';

const RATE_DECIMAL_PLACES = 6;
const MIN_RANGE_DAY_COUNT = 3;
const MAX_AMOUNT = 1e12;

export const rateRule = numberRule.min(0).max(MAX_AMOUNT).required();
export const consumptionRule = quantityRule.min(0).max(MAX_AMOUNT).required();

/** Minute 1440 is "24:00". */
export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function formatTimeRange({ opensAtMinute, closesAtMinute }: OpeningHoursRead): string {
  return `${formatMinuteOfDay(opensAtMinute)}–${formatMinuteOfDay(closesAtMinute)}`;
}

export function formatWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === WEEKDAYS.length) return i18n.t('energy.hours.everyDay');
  const names = WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) =>
    i18n.t(`energy.weekdays.${weekday}`),
  );
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) + 1 === names.length;
  return isConsecutive && names.length >= MIN_RANGE_DAY_COUNT
    ? i18n.t('energy.hours.dayRange', { first: names[0], last: names.at(-1) })
    : names.join(i18n.t('energy.hours.daySeparator'));
}

export function formatRate({ type, value, currency }: EnergyRateCreate): string {
  return `${formatNumber(value, RATE_DECIMAL_PLACES)} ${currency ?? 'kg CO₂'}/${ENERGY_UNITS[type]}`;
}

/** `rates` are latest start first. */
export function isCurrentRate(
  rate: LocalRate,
  rates: readonly LocalRate[],
  today: string,
): boolean {
  return (
    rate ===
    rates.find(
      ({ type, kind, startsOn }) => type === rate.type && kind === rate.kind && startsOn <= today,
    )
  );
}
