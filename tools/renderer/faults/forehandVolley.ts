export const FOREHAND_VOLLEY_FAULTS = {};
