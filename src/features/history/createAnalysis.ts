import type {StrokeRating} from 'features/analysis';
import {computeLoopRange} from 'features/playback';

import type {Analysis, AnalysisInput} from './types';

export function createAnalysis(
  input: AnalysisInput,
  rating: StrokeRating,
): Analysis {
  const {id, strokeId, source, videoPath, createdAt, handedness} = input;
  const {score, worksCriterionId, fixCriterionId} = rating;
  const fixMeasurement = rating.measurements.find(
    measurement => measurement.id === fixCriterionId,
  );
  if (!fixMeasurement) {
    throw new Error(`fixCriterionId ${fixCriterionId} has no measurement`);
  }

  return {
    id,
    strokeId,
    source,
    videoPath,
    createdAt,
    handedness,
    score,
    worksCriterionId,
    fixCriterionId,
    fixDirection: fixMeasurement.direction,
    isFixFineTuning: fixMeasurement.subScore === 100,
    ...computeLoopRange(rating),
  };
}
