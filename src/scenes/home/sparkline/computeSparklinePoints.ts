import type {Size} from 'features/analysis';
import type {Point} from 'features/framing';

/** Keeps a change of a point or two from filling the whole height. */
const MIN_SCORE_RANGE = 10;

/** Spreads two or more `scores` over `size`, inset by `padding`. `y` grows downwards. */
export function computeSparklinePoints(
  scores: number[],
  {width, height}: Size,
  padding: number,
): Point[] {
  const minScore = Math.min(...scores);
  const maxScore = Math.max(...scores);
  const midScore = (minScore + maxScore) / 2;
  const xScale = (width - 2 * padding) / (scores.length - 1);
  const yScale =
    (height - 2 * padding) / Math.max(maxScore - minScore, MIN_SCORE_RANGE);
  return scores.map((score, index) => ({
    x: padding + index * xScale,
    y: height / 2 - (score - midScore) * yScale,
  }));
}
