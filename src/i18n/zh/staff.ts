import type * as en from '../en/staff';
import type { Translation } from '../translation';

export const staff: Translation<typeof en.staff> = {};

export const staffErrors: Translation<typeof en.staffErrors> = {};
