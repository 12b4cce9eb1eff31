export const inspections = {};

export const inspectionsErrors = {};
