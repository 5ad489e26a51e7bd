/** Square cells centred on the player, in row-major order. */
export const PREVIEW_SHEET_LAYOUT = {
  columnCount: 5,
  rowCount: 5,
  frameDurationMs: 67,
};
