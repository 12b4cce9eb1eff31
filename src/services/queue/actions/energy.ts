export const energyActions = {};
