// Numbers are shown as they are typed. Rounding could make a flagged answer look equal to its limit,
// and a group separator that is copied from a limit would be read as a decimal comma.
import { formatDecimalInput } from './numbers';
import type { Answer } from './roundAnswers';
import { i18n } from '../i18n';
import type { CheckItem } from '../types/api';

/** Returns the limits of a number item without its unit, if it has any. */
export function formatRange(item: CheckItem): string | undefined {
  const min = formatDecimalInput(item.min);
  const max = formatDecimalInput(item.max);
  if (item.min === null)
    return item.max === null ? undefined : i18n.t('inspections.range.max', { max });
  return item.max === null
    ? i18n.t('inspections.range.min', { min })
    : i18n.t('inspections.range.between', { min, max });
}

export function formatAnswer(answer: Answer, unit = ''): string {
  if (typeof answer === 'boolean') return i18n.t(answer ? 'inspections.yes' : 'inspections.no');
  return typeof answer === 'number' ? `${formatDecimalInput(answer)} ${unit}`.trim() : answer;
}

/** Returns what an answer must be to stay unflagged, if `item` has such a rule. */
export function formatExpectation(item: CheckItem): string | undefined {
  const range = formatRange(item);
  if (item.type === 'number' && range)
    return i18n.t('inspections.expected', { value: `${range} ${item.unit}`.trim() });
  if (item.type !== 'bool' || item.expectedAnswer === null) return undefined;
  return i18n.t('inspections.expected', { value: formatAnswer(item.expectedAnswer) });
}

/** Returns the limits of `item` and its answer in the previous round, as far as it has them. */
export function formatItemHint(
  item: CheckItem,
  previousAnswer: Answer | undefined,
): string | undefined {
  const range = item.type === 'number' ? formatRange(item) : undefined;
  if (previousAnswer === undefined || item.type === 'photo') return range;
  const value = formatAnswer(previousAnswer);
  return range
    ? i18n.t('inspections.runner.rangeAndPreviousValue', { range, value })
    : i18n.t('inspections.runner.previousValue', { value });
}
