export const VIBORA_FAULTS = {};
