export const maintenanceActions = {};
