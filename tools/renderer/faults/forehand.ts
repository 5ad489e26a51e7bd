export const FOREHAND_FAULTS = {};
