export const earlyWarningActions = {};
