import type * as en from '../en/inspections';
import type { Translation } from '../translation';

export const inspections: Translation<typeof en.inspections> = {};

export const inspectionsErrors: Translation<typeof en.inspectionsErrors> = {};
