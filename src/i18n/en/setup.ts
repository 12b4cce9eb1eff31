export const setup = {};

export const setupErrors = {};
