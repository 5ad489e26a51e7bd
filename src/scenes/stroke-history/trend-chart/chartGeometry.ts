import type {Point} from 'features/framing';

/** Leaves room on the left for the score axis, and above for a point's label. */
export const PLOT_LEFT = 32;
const PLOT_TOP = 16;
export const PLOT_BOTTOM = 152;

const POINT_INSET = 14;

export function computeScoreY(score: number): number {
  return PLOT_BOTTOM - (score / 100) * (PLOT_BOTTOM - PLOT_TOP);
}

/**
 * Spaces the scores evenly. On a time axis, the analyses of one training session
 * would hide each other.
 */
export function computeChartPoints(
  scores: number[],
  chartWidth: number,
): Point[] {
  const startX = PLOT_LEFT + POINT_INSET;
  const spanX = chartWidth - POINT_INSET - startX;
  return scores.map((score, index) => {
    const fraction = scores.length === 1 ? 0.5 : index / (scores.length - 1);
    return {x: startX + fraction * spanX, y: computeScoreY(score)};
  });
}
