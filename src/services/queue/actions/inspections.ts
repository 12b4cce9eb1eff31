export const inspectionActions = {};
