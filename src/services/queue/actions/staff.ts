export const staffActions = {};
