export const workOrderActions = {};
