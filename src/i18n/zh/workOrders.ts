import type * as en from '../en/workOrders';
import type { Translation } from '../translation';

export const workOrders: Translation<typeof en.workOrders> = {};

export const workOrdersErrors: Translation<typeof en.workOrdersErrors> = {};
