import type * as en from '../en/maintenance';
import type { Translation } from '../translation';

export const maintenance: Translation<typeof en.maintenance> = {};

export const maintenanceErrors: Translation<typeof en.maintenanceErrors> = {};
