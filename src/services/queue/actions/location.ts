export const locationActions = {};
