import BigNumber from 'bignumber.js';

import { formatDecimalInput, formatMeasurement, parseDecimal } from './numbers';
import { describeLimits, type Limits } from './thresholds';
import { numberRule, yup } from './validation';
import { i18n } from '../i18n';
import type { PointKind, PointRead, ThresholdChangeRead, Thresholds } from '../types/api';

const MAX_MAGNITUDE = 1e18;
const MAX_DELAY_SEC = 86_400;
/** From the lowest limit to the highest. */
const LIMIT_NAMES = ['alarmLow', 'warnLow', 'warnHigh', 'alarmHigh'] as const;
const NO_LIMITS = { alarmLow: '', warnLow: '', warnHigh: '', alarmHigh: '' };

export const BINARY_RULES = ['none', 'on', 'off'] as const;
export type BinaryRule = (typeof BINARY_RULES)[number];

export const BINARY_RULE_LIMITS: Record<BinaryRule, Record<keyof Limits, string>> = {
  none: NO_LIMITS,
  on: { ...NO_LIMITS, alarmHigh: '0' },
  off: { ...NO_LIMITS, alarmLow: '1' },
};

/** `pointIds` are the other points that get the same thresholds. */
export type ThresholdFormOutput = Thresholds & { pointIds: string[] };
export type ThresholdFormValues = Record<keyof Thresholds, string> & { pointIds: string[] };

export function getThresholdFormValues(thresholds: Thresholds): ThresholdFormValues {
  return {
    alarmLow: formatDecimalInput(thresholds.alarmLow),
    warnLow: formatDecimalInput(thresholds.warnLow),
    warnHigh: formatDecimalInput(thresholds.warnHigh),
    alarmHigh: formatDecimalInput(thresholds.alarmHigh),
    delaySec: formatDecimalInput(thresholds.delaySec),
    hysteresis: formatDecimalInput(thresholds.hysteresis),
    pointIds: [],
  };
}

/** Returns the limits as typed so far. One that is not a valid limit yet counts as unset. */
export function parseTypedLimits(values: ThresholdFormValues): Limits {
  function parseLimit(text: string): number | null {
    const limit = parseDecimal(text);
    return limit !== null && Math.abs(limit) <= MAX_MAGNITUDE ? limit : null;
  }
  return {
    alarmLow: parseLimit(values.alarmLow),
    warnLow: parseLimit(values.warnLow),
    warnHigh: parseLimit(values.warnHigh),
    alarmHigh: parseLimit(values.alarmHigh),
  };
}

/** Returns undefined for limits that no rule sets, such as an imported warning. */
export function findBinaryRule(values: ThresholdFormValues): BinaryRule | undefined {
  return BINARY_RULES.find((rule) =>
    LIMIT_NAMES.every((name) => values[name] === BINARY_RULE_LIMITS[rule][name]),
  );
}

function validateLimitOrder(limits: Limits, context: yup.TestContext): true | yup.ValidationError {
  let lowerLimit = -Infinity;
  for (const name of LIMIT_NAMES) {
    const limit = limits[name] ?? lowerLimit;
    if (limit < lowerLimit) {
      const message = i18n.t('common.form.min', { min: formatMeasurement(lowerLimit) });
      return context.createError({ path: name, message });
    }
    lowerLimit = limit;
  }
  return true;
}

function validateHysteresis(
  { alarmLow, warnLow, warnHigh, alarmHigh, hysteresis }: Thresholds,
  context: yup.TestContext,
): true | yup.ValidationError {
  const normalRange = new BigNumber(warnHigh ?? alarmHigh ?? Infinity).minus(
    warnLow ?? alarmLow ?? -Infinity,
  );
  // A negative range is an error of the limits, which `validateLimitOrder` reports.
  const canNeverClear = !normalRange.isNegative() && normalRange.lte(2 * hysteresis);
  return (
    !canNeverClear ||
    context.createError({ path: 'hysteresis', message: i18n.t('errors.hysteresis_too_large') })
  );
}

export function createThresholdSchema(kind: PointKind): yup.Schema<ThresholdFormOutput> {
  const limitRule = numberRule.min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);
  const schema = yup
    .object({
      alarmLow: limitRule,
      warnLow: limitRule,
      warnHigh: limitRule,
      alarmHigh: limitRule,
      delaySec: numberRule.required().integer().min(0).max(MAX_DELAY_SEC),
      hysteresis: numberRule.required().min(0).max(MAX_MAGNITUDE),
      pointIds: yup.array(yup.string().required()).required(),
    })
    .test(validateLimitOrder);
  return kind === 'binary' ? schema : schema.test(validateHysteresis);
}

/** Returns one line for each setting that a change altered, with its old and new value. */
export function describeThresholdChange(
  { oldThresholds, newThresholds }: ThresholdChangeRead,
  { kind, unit }: Pick<PointRead, 'kind' | 'unit'>,
): string[] {
  function formatSetting(name: keyof Thresholds, value: number | null): string {
    if (value === null) return i18n.t('setup.thresholds.notSet');
    if (name === 'delaySec') return i18n.t('common.time.seconds', { count: value });
    return formatMeasurement(value, unit);
  }

  const names: (keyof Thresholds)[] =
    kind === 'binary' ? ['delaySec'] : [...LIMIT_NAMES, 'delaySec', 'hysteresis'];
  const lines = names
    .filter((name) => oldThresholds[name] !== newThresholds[name])
    .map((name) =>
      i18n.t('setup.thresholds.change', {
        setting: i18n.t(`setup.thresholds.fields.${name}`),
        from: formatSetting(name, oldThresholds[name]),
        to: formatSetting(name, newThresholds[name]),
      }),
    );
  if (kind !== 'binary') return lines;

  const oldRule = describeLimits({ ...oldThresholds, kind, unit });
  const newRule = describeLimits({ ...newThresholds, kind, unit });
  return oldRule === newRule ? lines : [`${oldRule} → ${newRule}`, ...lines];
}
