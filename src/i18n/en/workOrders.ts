export const workOrders = {};

export const workOrdersErrors = {};
