import { formatMeasurement } from './numbers';
import { joinDetails } from './text';
import { i18n } from '../i18n';
import type { PointRead } from '../types/api';

export type Limits = Pick<PointRead, 'warnLow' | 'warnHigh' | 'alarmLow' | 'alarmHigh'>;
export type Zone = 'normal' | 'warning' | 'alarm';

export interface ValueRange {
  min: number;
  max: number;
}

const RANGE_MARGIN = 0.2;

function listLimits({ alarmLow, warnLow, warnHigh, alarmHigh }: Limits): number[] {
  return [alarmLow, warnLow, warnHigh, alarmHigh].filter((limit) => limit !== null);
}

/** Returns the band that `value` lies in. The server decides alarms, with delay and hysteresis. */
export function getValueZone(value: number, limits: Limits): Zone {
  const isOutside = (low: number | null, high: number | null): boolean =>
    value < (low ?? -Infinity) || value > (high ?? Infinity);
  if (isOutside(limits.alarmLow, limits.alarmHigh)) return 'alarm';
  return isOutside(limits.warnLow, limits.warnHigh) ? 'warning' : 'normal';
}

/** Returns a range that shows all of `values` and `limits` with a margin. One must be present. */
export function getDisplayRange(values: readonly number[], limits: Limits): ValueRange {
  const shownValues = [...values, ...listLimits(limits)];
  const min = Math.min(...shownValues);
  const max = Math.max(...shownValues);
  const margin = (max - min || Math.abs(max) || 1) * RANGE_MARGIN;
  return { min: min > 0 ? Math.max(0, min - margin) : min - margin, max: max + margin };
}

/** Divides `range` at each limit, from low to high. */
export function splitIntoZones(range: ValueRange, limits: Limits): (ValueRange & { zone: Zone })[] {
  const edges = [...new Set([range.min, ...listLimits(limits), range.max])].sort(
    (first, second) => first - second,
  );
  return edges.slice(1).map((max, index) => {
    const min = edges[index] ?? max;
    return { min, max, zone: getValueZone((min + max) / 2, limits) };
  });
}

export function formatPointValue(value: number, kind: PointRead['kind']): string {
  if (kind === 'binary') return i18n.t(value === 0 ? 'equipment.point.off' : 'equipment.point.on');
  return formatMeasurement(value);
}

/** The axis of a binary point is labelled only at its two states. */
export function formatAxisValue(value: number, kind: PointRead['kind']): string {
  return kind === 'binary' && value !== 0 && value !== 1 ? '' : formatPointValue(value, kind);
}

export function describeBand(
  zone: Zone,
  low: number | null,
  high: number | null,
  { kind, unit }: Pick<PointRead, 'kind' | 'unit'>,
): string | null {
  const severity = i18n.t(`equipment.status.${zone}`);
  const limit = high ?? low;
  if (limit === null) return null;
  if (kind === 'binary')
    return i18n.t(high !== null && high < 1 ? 'equipment.limits.on' : 'equipment.limits.off', {
      severity,
    });
  if (low !== null && high !== null) {
    return i18n.t('equipment.limits.outside', {
      severity,
      low: formatMeasurement(low),
      high: formatMeasurement(high, unit),
    });
  }
  return i18n.t(high === null ? 'equipment.limits.below' : 'equipment.limits.above', {
    severity,
    limit: formatMeasurement(limit, unit),
  });
}

export function describeLimits(point: Limits & Pick<PointRead, 'kind' | 'unit'>): string {
  return (
    joinDetails(
      describeBand('warning', point.warnLow, point.warnHigh, point),
      describeBand('alarm', point.alarmLow, point.alarmHigh, point),
    ) || i18n.t('equipment.limits.none')
  );
}
