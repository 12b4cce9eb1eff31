export const earlyWarnings = {};
