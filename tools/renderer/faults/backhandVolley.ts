export const BACKHAND_VOLLEY_FAULTS = {};
