import BigNumber from 'bignumber.js';

import { formatPeriodName, shiftPeriod, type Period } from './energyPeriods';
import { formatMeasurement, formatNumber, NO_VALUE } from './numbers';
import { i18n } from '../i18n';
import { EnergyType, type EnergyComparison, type TodayConsumption } from '../types/api';

export const ENERGY_UNITS: Record<EnergyType, string> = {
  electricity: 'kWh',
  water: 'm³',
  gas: 'm³',
};
export const INTENSITY_UNIT = 'kWh/m²';

const MIN_SIGNIFICANT_DIGIT_COUNT = 3;
const AXIS_SUFFIXES = ['', 'k', 'M', 'G', 'T'];

export function listEnergyTypeOptions(): { value: EnergyType; label: string }[] {
  return Object.values(EnergyType).map((value) => ({
    value,
    label: i18n.t(`energy.types.${value}`),
  }));
}

/** Keeps every integer digit and at least three significant ones, so that only 0 shows as 0. */
export function formatQuantity(value: BigNumber.Value | null | undefined): string {
  if (value == null) return NO_VALUE;
  const exponent = new BigNumber(value).e ?? 0;
  return formatNumber(value, Math.max(0, MIN_SIGNIFICANT_DIGIT_COUNT - 1 - exponent));
}

export function formatQuantityWithUnit(value: number | null, unit: string): string {
  return value === null ? i18n.t('energy.noData') : `${formatQuantity(value)}\u00a0${unit}`;
}

/** For the record of a correction, which keeps the decimal places of a large value. */
export function formatExactConsumption(value: number | null, unit: string): string {
  return value === null ? i18n.t('energy.noData') : formatMeasurement(value, unit);
}

/** Formats a percentage with its sign. */
export function formatChange(percent: number | null): string {
  if (percent === null) return NO_VALUE;
  const magnitude = formatNumber(Math.abs(percent), 1);
  if (magnitude === '0') return magnitude;
  return `${percent > 0 ? '+' : '−'}${magnitude}`;
}

export function formatCost(amount: number): string {
  const roundedAmount = new BigNumber(amount).decimalPlaces(2);
  return roundedAmount.isLessThan(1000) ? roundedAmount.toFixed(2) : formatNumber(amount);
}

export function formatEmissions(kilograms: number): { value: string; unit: string } {
  return kilograms < 1000
    ? { value: formatQuantity(kilograms), unit: 'kg' }
    : { value: formatQuantity(new BigNumber(kilograms).shiftedBy(-3)), unit: 't' };
}

/** Formats a tick of the value axis: "0.05", "800", "1.5k". */
export function formatAxisValue(value: number): string {
  const suffixIndex = Math.max(
    0,
    AXIS_SUFFIXES.findLastIndex((_, index) => value >= 1000 ** index),
  );
  const scaledValue = new BigNumber(value).shiftedBy(-3 * suffixIndex);
  return `${formatNumber(scaledValue, 2)}${AXIS_SUFFIXES[suffixIndex]}`;
}

/** Describes the value that `period` is compared with: "November: 1,200 kWh". */
export function describePreviousConsumption(
  { previousConsumption, isSameSpan, isPreviousPartial }: EnergyComparison,
  period: Period,
  unit: string,
): string {
  return i18n.t(isSameSpan ? 'energy.tiles.sameSpan' : 'energy.tiles.wholeSpan', {
    period: formatPeriodName(shiftPeriod(period, -1)),
    consumption: isPreviousPartial
      ? i18n.t('energy.partialData')
      : formatQuantityWithUnit(previousConsumption, unit),
  });
}

export function describeTodayChange({ consumption, changePercent }: TodayConsumption): string {
  if (consumption === null) return i18n.t('energy.today.noData');
  if (changePercent === null) return i18n.t('energy.today.noComparison');
  const percent = formatNumber(Math.abs(changePercent), 1);
  if (percent === '0') return i18n.t('energy.today.same');
  return i18n.t(changePercent > 0 ? 'energy.today.more' : 'energy.today.less', { percent });
}
