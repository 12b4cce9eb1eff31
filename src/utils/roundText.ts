import { formatNumber } from './numbers';
import type { Answer } from './roundAnswers';
import { i18n } from '../i18n';
import type { CheckItem } from '../types/api';

// Rounding could make a flagged answer look equal to its limit.
const MAX_DECIMAL_PLACES = 10;

/** Returns the limits of a number item without its unit, if it has any. */
export function formatRange(item: CheckItem): string | undefined {
  const min = formatNumber(item.min, MAX_DECIMAL_PLACES);
  const max = formatNumber(item.max, MAX_DECIMAL_PLACES);
  if (item.min === null)
    return item.max === null ? undefined : i18n.t('inspections.range.max', { max });
  return item.max === null
    ? i18n.t('inspections.range.min', { min })
    : i18n.t('inspections.range.between', { min, max });
}

export function formatAnswer(answer: Answer, unit = ''): string {
  if (typeof answer === 'boolean') return i18n.t(answer ? 'inspections.yes' : 'inspections.no');
  return typeof answer === 'number'
    ? `${formatNumber(answer, MAX_DECIMAL_PLACES)} ${unit}`.trim()
    : answer;
}

/** Returns what an answer must be to stay unflagged, if `item` has such a rule. */
export function formatExpectation(item: CheckItem): string | undefined {
  const range = formatRange(item);
  if (item.type === 'number' && range)
    return i18n.t('inspections.expected', { value: `${range} ${item.unit}`.trim() });
  if (item.type !== 'bool' || item.expectedAnswer === null) return undefined;
  return i18n.t('inspections.expected', { value: formatAnswer(item.expectedAnswer) });
}
