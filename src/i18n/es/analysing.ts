export const analysing = {};
