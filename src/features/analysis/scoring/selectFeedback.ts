import {findMaxBy} from '../math/statistics';
import type {Measurement, StrokeRating} from '../types';

type Feedback = Pick<StrokeRating, 'fixCriterionId' | 'worksCriterionId'>;

function computeWeightedLoss({weight, subScore}: Measurement): number {
  return weight * (100 - subScore);
}

/** Returns 0 at the middle of the target range and 0.5 at either edge. */
function computeOffCenterShare(measurement: Measurement): number {
  const {value, targetMin, targetMax} = measurement;
  return Math.abs((value - targetMin) / (targetMax - targetMin) - 0.5);
}

/** A straight arm and a vertical racket are limits that no player can exceed. */
function isNearAnatomicalLimit(measurement: Measurement): boolean {
  const {metric, direction, targetMin, targetMax} = measurement;
  const nearestEdge = direction === 'too_low' ? targetMin : targetMax;
  return Math.abs(nearestEdge) === (metric === 'racket_angle' ? 90 : 180);
}

function selectFix(measurements: Measurement[]): Measurement {
  const costliest = findMaxBy(measurements, computeWeightedLoss);
  if (computeWeightedLoss(costliest) > 0) {
    return costliest;
  }
  return findMaxBy(measurements, measurement =>
    isNearAnatomicalLimit(measurement)
      ? -1
      : computeOffCenterShare(measurement),
  );
}

/** Selects "Change" and "Works" from two or more measurements; they always differ. */
export function selectFeedback(measurements: Measurement[]): Feedback {
  const fix = selectFix(measurements);
  const [works] = measurements
    .filter(measurement => measurement !== fix)
    .sort(
      (first, second) =>
        second.subScore - first.subScore || second.weight - first.weight,
    );
  return {fixCriterionId: fix.id, worksCriterionId: works.id};
}
