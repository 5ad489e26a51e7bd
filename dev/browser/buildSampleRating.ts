import {REFERENCES} from 'assets/references';
import {locateMetric} from 'features/analysis';
import type {Measurement, StrokeRating} from 'features/analysis';
import {STROKES, type StrokeId} from 'features/strokes';

const MAX_SUB_SCORE_LOSS = 70;

/** Puts criteria below their ranges, heaviest first, until `score` is reached. */
function buildMeasurements(strokeId: StrokeId, score: number): Measurement[] {
  let remainingLoss = 100 - score;
  return STROKES[strokeId].criteria
    .toSorted((a, b) => b.weight - a.weight || a.id.localeCompare(b.id))
    .map(criterion => {
      const {targetMin, targetMax, weight} = criterion;
      const loss = Math.min(MAX_SUB_SCORE_LOSS, remainingLoss / weight);
      remainingLoss -= loss * weight;
      const rangePosition = loss >= 1 ? -loss / 100 : 0.4;
      const value = targetMin + rangePosition * (targetMax - targetMin);
      return {
        ...criterion,
        value,
        subScore: Math.round(100 - loss),
        direction: 'too_low',
      };
    });
}

/** Returns the reference's tracked swing with invented values that add up to `score`. */
export function buildSampleRating(
  strokeId: StrokeId,
  score: number,
): StrokeRating {
  const reference = REFERENCES[strokeId].loadRating();
  const measurements = buildMeasurements(strokeId, score);
  const marks = measurements
    .filter(({subScore}) => subScore < 60)
    .map(({id, phase, metric}) => {
      const frameIndex = reference.keyFrameIndexes[phase];
      const {x, y} = locateMetric(
        reference.frames[frameIndex],
        metric,
        'right',
      );
      return {criterionId: id, frameIndex, x, y};
    });
  return {
    ...reference,
    strokeId,
    score,
    measurements,
    marks,
    fixCriterionId: measurements[0].id,
    worksCriterionId: measurements[measurements.length - 1].id,
  };
}
