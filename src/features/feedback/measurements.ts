import type {Measurement, StrokeRating} from 'features/analysis';
import type {CriterionId} from 'features/strokes';

const MIN_NEAR_MISS_SUB_SCORE = 80;

/** Returns undefined when the criterion could not be measured. */
export function findMeasurement(
  rating: StrokeRating,
  criterionId: CriterionId,
): Measurement | undefined {
  return rating.measurements.find(({id}) => id === criterionId);
}

/** Returns −1 below the target range, 0 inside it and 1 above it. */
export function compareWithTarget(
  value: number,
  {targetMin, targetMax}: Measurement,
): number {
  if (value < targetMin) {
    return -1;
  }
  return value > targetMax ? 1 : 0;
}

export function isOnTarget(measurement: Measurement): boolean {
  return compareWithTarget(measurement.value, measurement) === 0;
}

/** The value misses its target by too little to be described as a visible fault. */
export function isNearMiss(measurement: Measurement): boolean {
  return (
    !isOnTarget(measurement) && measurement.subScore >= MIN_NEAR_MISS_SUB_SCORE
  );
}

/** Heights are shown in body terms, all other metrics in degrees. */
export function isHeightMeasurement({metric}: Measurement): boolean {
  return metric === 'contact_height_ratio';
}

/** Returns the measurements that have a critical mark, in time order. */
export function findFaults(rating: StrokeRating): Measurement[] {
  return [...rating.marks]
    .sort((first, second) => first.frameIndex - second.frameIndex)
    .flatMap(({criterionId}) => findMeasurement(rating, criterionId) ?? []);
}

/**
 * Returns the measurement to explain on a frame: `preferredId` if it was taken
 * there, otherwise the one with the lowest sub-score. Only key frames have one.
 */
export function findFrameMeasurement(
  {measurements, keyFrameIndexes}: StrokeRating,
  frameIndex: number,
  preferredId: CriterionId,
): Measurement | undefined {
  const candidates = measurements
    .filter(({phase}) => keyFrameIndexes[phase] === frameIndex)
    .sort(
      (first, second) =>
        first.subScore - second.subScore || second.weight - first.weight,
    );
  return candidates.find(({id}) => id === preferredId) ?? candidates[0];
}
