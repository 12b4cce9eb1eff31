import type * as en from '../en/earlyWarnings';
import type { Translation } from '../translation';

export const earlyWarnings: Translation<typeof en.earlyWarnings> = {};
