import type {Measurement, StrokeRating} from 'features/analysis';
import type {CriterionId} from 'features/strokes';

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
  return Number(value > targetMax) - Number(value < targetMin);
}

export function isOnTarget(measurement: Measurement): boolean {
  return compareWithTarget(measurement.value, measurement) === 0;
}

/** Heights are shown in body terms, all other metrics in degrees. */
export function isHeightMeasurement({metric}: Measurement): boolean {
  return metric === 'contact_height_ratio';
}
