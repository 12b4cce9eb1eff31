export const energy = {};

export const energyErrors = {};
