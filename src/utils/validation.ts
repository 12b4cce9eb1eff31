// Yup with translated messages, and the field rules that mirror the server's.
import * as yup from 'yup';

import { formatMeasurement, parseDecimal } from './numbers';
import { i18n } from '../i18n';

const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;

yup.setLocale({
  mixed: {
    required: () => i18n.t('common.form.required'),
    notNull: () => i18n.t('common.form.required'),
    oneOf: () => i18n.t('common.form.required'),
  },
  string: {
    email: () => i18n.t('common.form.email'),
    min: ({ min }) => i18n.t('common.form.minLength', { min }),
    max: ({ max }) => i18n.t('common.form.maxLength', { max }),
  },
  number: {
    integer: () => i18n.t('common.form.integer'),
    min: ({ min }) => i18n.t('common.form.min', { min: formatMeasurement(min) }),
    max: ({ max }) => i18n.t('common.form.max', { max: formatMeasurement(max) }),
    moreThan: ({ more }) => i18n.t('common.form.moreThan', { more: formatMeasurement(more) }),
  },
});

export { yup };

export const shortTextRule = yup.string().trim().max(MAX_NAME_LENGTH).default('');
export const nameRule = shortTextRule.required();
export const longTextRule = yup.string().trim().max(MAX_NOTE_LENGTH).default('');
export const emailRule = yup.string().trim().email().required();

/** For a `NumberField`, which holds text. Empty text becomes null. */
export const numberRule = yup
  .number()
  .transform((value: number, text: unknown) => {
    if (typeof text !== 'string') return value;
    return text.trim() === '' ? null : (parseDecimal(text) ?? NaN);
  })
  .typeError(() => i18n.t('common.form.number'))
  .nullable()
  .default(null);
