export const KICK_SMASH_FAULTS = {};
