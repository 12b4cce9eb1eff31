import BigNumber from 'bignumber.js';

export const NO_VALUE = '—';

const NO_BREAK_SPACE = '\u00a0';
const NUMBER_FORMAT = { decimalSeparator: '.', groupSeparator: ',', groupSize: 3 };
const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;
// The comma of 1,200 can be a decimal comma or a group separator.
const AMBIGUOUS_PATTERN = /^[-+]?[1-9]\d{0,2},\d{3}$/;

/** Formats `value` with group separators, rounded half up to at most `maxDecimalPlaces`. */
export function formatNumber(
  value: BigNumber.Value | null | undefined,
  maxDecimalPlaces = 0,
): string {
  if (value == null) return NO_VALUE;
  return new BigNumber(value)
    .decimalPlaces(maxDecimalPlaces)
    .toFormat(NUMBER_FORMAT)
    .replace('-', '−');
}

/** Formats a reading or a limit, with more decimal places for small magnitudes. */
export function formatMeasurement(value: number, unit = ''): string {
  return `${formatNumber(value, Math.abs(value) < 1 ? 4 : 2)}${NO_BREAK_SPACE}${unit}`.trim();
}

/** Formats `part` as a percentage of `total`, rounded down so that only all of it shows as 100. */
export function formatShare(part: number, total: number): string {
  if (total === 0) return NO_VALUE;
  return formatNumber(
    new BigNumber(part).times(100).div(total).decimalPlaces(1, BigNumber.ROUND_DOWN),
    1,
  );
}

/** Parses typed text, which may have a decimal comma or full-width characters. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace('−', '-');
  if (AMBIGUOUS_PATTERN.test(normalizedText)) return null;
  const decimalText = normalizedText.replace(/[,。]/, '.');
  const value = Number(decimalText);
  return DECIMAL_PATTERN.test(decimalText) && Number.isFinite(value) ? value : null;
}

/** Returns the text with which a number field starts. It is the inverse of `parseDecimal`. */
export function formatDecimalInput(value: number | null | undefined): string {
  return value == null ? '' : new BigNumber(value).toFixed();
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
