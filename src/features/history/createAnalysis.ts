import type {StrokeRating} from 'features/analysis';

import type {Analysis, AnalysisInput} from './types';

/** The loop covers this long before and after contact. */
export const LOOP_MARGIN_MS = 600;

export function createAnalysis(
  input: AnalysisInput,
  rating: StrokeRating,
): Analysis {
  const {id, strokeId, source, videoPath, createdAt, handedness} = input;
  const {score, worksCriterionId, fixCriterionId, contactTimeMs, frames} =
    rating;
  const fixMeasurement = rating.measurements.find(
    measurement => measurement.id === fixCriterionId,
  );
  if (!fixMeasurement) {
    throw new Error(`fixCriterionId ${fixCriterionId} has no measurement`);
  }
  const lastFrame = frames[frames.length - 1];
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
    // Outside the tracked frames the overlay would have no skeleton.
    loopStartMs: Math.max(contactTimeMs - LOOP_MARGIN_MS, frames[0].timeMs),
    loopEndMs: Math.min(contactTimeMs + LOOP_MARGIN_MS, lastFrame.timeMs),
  };
}
