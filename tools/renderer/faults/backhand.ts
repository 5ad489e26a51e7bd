export const BACKHAND_FAULTS = {};
