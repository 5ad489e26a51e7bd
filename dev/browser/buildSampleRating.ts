import {REFERENCES} from 'assets/references';
import type {Measurement, StrokeRating} from 'features/analysis';
import {createMeasurement} from 'features/analysis/scoring/computeScore';
import {createCriticalMarks} from 'features/analysis/scoring/createCriticalMarks';
import {selectFeedback} from 'features/analysis/scoring/selectFeedback';
import {STROKES, type StrokeId} from 'features/strokes';

const MAX_SUB_SCORE_LOSS = 65;

/** Moves one criterion after another off target until `score` is reached. */
function buildMeasurements(strokeId: StrokeId, score: number): Measurement[] {
  let remainingLoss = 100 - score;
  return STROKES[strokeId].criteria
    .toSorted((a, b) => b.weight - a.weight || a.id.localeCompare(b.id))
    .map(criterion => {
      const {metric, targetMin, targetMax, weight} = criterion;
      const loss = Math.min(MAX_SUB_SCORE_LOSS * weight, remainingLoss);
      remainingLoss -= loss;
      const excessInRangeWidths = loss > 0 ? loss / weight / 100 : -0.5;
      const excess = excessInRangeWidths * (targetMax - targetMin);
      const value =
        metric === 'knee_angle' ? targetMax + excess : targetMin - excess;
      return createMeasurement(criterion, value);
    });
}

/** Returns the reference's tracked swing with invented values that add up to `score`. */
export function buildSampleRating(
  strokeId: StrokeId,
  score: number,
): StrokeRating {
  const measurements = buildMeasurements(strokeId, score);
  const rating = {...REFERENCES[strokeId].loadRating(), measurements};
  return {
    ...rating,
    strokeId,
    score,
    ...selectFeedback(measurements),
    marks: createCriticalMarks(rating),
  };
}
