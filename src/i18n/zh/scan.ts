import type * as en from '../en/scan';
import type { Translation } from '../translation';

export const scan: Translation<typeof en.scan> = {};
