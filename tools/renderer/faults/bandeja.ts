export const BANDEJA_FAULTS = {};
