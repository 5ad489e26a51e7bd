import type {Criterion, Metric, Stroke} from 'features/strokes';

import {AnalysisFailure} from '../AnalysisFailure';
import {clampValue, computeSum} from '../math/statistics';
import type {PhaseTimes} from '../phases/detectPhases';
import {createMeasurement} from '../scoring/computeScore';
import type {SwingSample} from '../tracking/swing';
import type {Measurement} from '../types';
import {addBodyScale} from './bodyScale';
import type {BearingRange} from './estimateBearing';
import {measureCriterion} from './measureCriterion';

const RACKET_METRICS: Metric[] = ['racket_angle', 'contact_height_ratio'];
/** A quarter, with room for the rounding of a sum of weights. */
const MAX_MISSING_WEIGHT = 0.251;

/**
 * Turns an angle from the lens into one from the net. Of the possible values it
 * returns the one nearest the target's middle, so that doubt never causes advice.
 */
export function addBearing(
  turnDegrees: number,
  bearing: BearingRange,
  criterion: Criterion,
): number {
  return clampValue(
    (criterion.targetMin + criterion.targetMax) / 2,
    turnDegrees + bearing.minDegrees,
    turnDegrees + bearing.maxDegrees,
  );
}

function sumWeights(criteria: Criterion[]): number {
  return computeSum(criteria.map(({weight}) => weight));
}

function checkMissingWeight(missingCriteria: Criterion[]): void {
  const missingWeight = sumWeights(missingCriteria);
  const racketWeight = sumWeights(
    missingCriteria.filter(({metric}) => RACKET_METRICS.includes(metric)),
  );
  if (missingWeight > MAX_MISSING_WEIGHT) {
    throw new AnalysisFailure(
      racketWeight >= missingWeight / 2 ? 'no_racket' : 'no_person',
      `cannot measure ${missingCriteria.map(({id}) => id).join(', ')}`,
    );
  }
}

/** Measures each criterion that the clip shows. Fails when over a quarter of the weight is missing. */
export function measureCriteria(
  stroke: Stroke,
  swingSamples: SwingSample[],
  times: PhaseTimes,
  bearing: BearingRange,
): Measurement[] {
  const samples = addBodyScale(swingSamples);
  const measurements: Measurement[] = [];
  const missingCriteria: Criterion[] = [];
  for (const criterion of stroke.criteria) {
    const value = measureCriterion(criterion, stroke.family, samples, times);
    if (value === null || Number.isNaN(value)) {
      missingCriteria.push(criterion);
    } else if (criterion.metric === 'torso_rotation') {
      measurements.push(
        createMeasurement(criterion, addBearing(value, bearing, criterion)),
      );
    } else {
      measurements.push(createMeasurement(criterion, value));
    }
  }
  checkMissingWeight(missingCriteria);
  return measurements;
}
