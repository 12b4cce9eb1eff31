import { formatNumber, NO_VALUE } from './numbers';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time';
import { i18n } from '../i18n';

const SECONDS = { name: 'seconds', unitMs: SECOND_MS, decimalPlaces: 0 } as const;
const LARGER_UNITS = [
  { name: 'days', unitMs: DAY_MS, decimalPlaces: 1 },
  { name: 'hours', unitMs: HOUR_MS, decimalPlaces: 1 },
  { name: 'minutes', unitMs: MINUTE_MS, decimalPlaces: 1 },
] as const;

/** Formats a duration in the largest unit of which it holds at least two. */
export function formatMedianDuration(durationSec: number | null): { value: string; unit?: string } {
  if (durationSec === null) return { value: NO_VALUE };
  const durationMs = durationSec * SECOND_MS;
  const { name, unitMs, decimalPlaces } =
    LARGER_UNITS.find((unit) => durationMs >= 2 * unit.unitMs) ?? SECONDS;
  return {
    value: formatNumber(durationMs / unitMs, decimalPlaces),
    unit: i18n.t(`reports.units.${name}`),
  };
}
