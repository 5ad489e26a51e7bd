import {getSideSign} from 'features/strokes';
import type {Criterion, StrokeFamily} from 'features/strokes';

import {findNearestSample} from '../math/timeSeries';
import type {PhaseTimes} from '../phases/detectPhases';
import type {ScaledSample} from './bodyScale';
import {measureInstant, measurePosition} from './measureAtTime';
import type {MeasureSample} from './measureAtTime';
import {measureElbowAngle, measureFoldedElbowAngle} from './measureElbowAngle';
import {measureKneeAngle} from './measureKneeAngle';
import {measureRacketAngle, measureRacketHeight} from './measureRacket';
import {measureShoulderTurn} from './measureShoulderTurn';

/** At contact the knees point at the lens, which hides their bend; just before, they do not. */
const STANCE_LEAD_MS = 70;

function selectSampleMeasure(
  {phase, metric}: Criterion,
  family: StrokeFamily,
): MeasureSample {
  switch (metric) {
    case 'knee_angle':
      return ({pose}) => measureKneeAngle(pose);
    case 'elbow_angle':
      return family === 'overhead' && phase === 'preparation'
        ? measureFoldedElbowAngle
        : measureElbowAngle;
    case 'torso_rotation':
      return sample => measureShoulderTurn(sample, getSideSign(family));
    case 'racket_angle':
      return measureRacketAngle;
    case 'contact_height_ratio':
      return measureRacketHeight;
  }
}

/** Returns null when the clip does not show the criterion. A torso rotation counts from the lens. */
export function measureCriterion(
  criterion: Criterion,
  family: StrokeFamily,
  samples: ScaledSample[],
  times: PhaseTimes,
): number | null {
  const measureSample = selectSampleMeasure(criterion, family);
  switch (criterion.phase) {
    case 'preparation':
      return times.racketDrop !== null && criterion.metric === 'racket_angle'
        ? measureSample(findNearestSample(samples, times.racketDrop))
        : measurePosition(samples, times.backswingEnd, measureSample);
    case 'contact':
      return criterion.metric === 'knee_angle'
        ? measurePosition(
            samples,
            times.contact - STANCE_LEAD_MS,
            measureSample,
          )
        : measureInstant(samples, times.contact, measureSample);
    case 'follow_through':
      return measurePosition(samples, times.follow_through, measureSample);
  }
}
