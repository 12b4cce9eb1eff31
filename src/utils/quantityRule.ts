import { parseDecimal } from './numbers';
import { numberRule } from './validation';

const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([,，]\d{3})+(\.\d+)?$/;

/** For an area or a consumption, which the app shows as "86,000". `numberRule` refuses that. */
export const quantityRule = numberRule.transform((value: number, text: unknown) =>
  typeof text === 'string' && GROUPED_NUMBER_PATTERN.test(text.trim())
    ? parseDecimal(text.replace(/[,，]/g, ''))
    : value,
);
