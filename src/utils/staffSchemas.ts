import { emailRule, nameRule, yup } from './validation';
import { i18n } from '../i18n';
import { Language, Role } from '../types/api';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

export const staffSchema = yup.object({
  name: nameRule,
  email: emailRule,
  language: yup.string().oneOf(Object.values(Language)).required(),
  role: yup.string().oneOf(Object.values(Role)).required(),
  projectIds: yup.array(yup.string().required()).required(),
});

export type StaffValues = yup.InferType<typeof staffSchema>;

export const passwordSchema = yup.object({
  password: yup
    .string()
    .required()
    .min(MIN_PASSWORD_LENGTH)
    .test(
      'maxBytes',
      () => i18n.t('staff.password.tooLong'),
      (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    ),
  confirmation: yup
    .string()
    .required()
    .oneOf([yup.ref('password')], () => i18n.t('staff.password.mismatch')),
});
