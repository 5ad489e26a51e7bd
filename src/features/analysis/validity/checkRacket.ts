import type {Stroke} from 'features/strokes';

import {AnalysisFailure} from '../AnalysisFailure';
import {computeDistance} from '../math/geometry';
import {computeMean} from '../math/statistics';
import {createRangeAround, selectInRange} from '../math/timeSeries';
import type {Swing} from '../tracking/buildSwing';
import type {SwingSample} from '../tracking/swing';

const MIN_RACKET_SHARE = 0.5;

/** Hands this far apart cannot both be on the racket. */
const MIN_HAND_GAP_TORSOS = 0.8;
const SWEEP_RADIUS_MS = 200;
/** At this distance the racket model ignores a racket in the other hand. */
const WIDE_HAND_GAP_TORSOS = 0.9;
const MIN_FRAME_COUNT = 3;
const MIN_MEAN_TIP_PROBABILITY = 0.2;

export function checkRacketShare({samples}: Swing): void {
  const tipCount = samples.filter(({tip}) => tip !== null).length;
  if (tipCount < MIN_RACKET_SHARE * samples.length) {
    throw new AnalysisFailure(
      'no_racket',
      `${tipCount} of ${samples.length} frames show the racket`,
    );
  }
}

function selectWithHandGap(
  {samples, torsoPixels}: Swing,
  minGapTorsos: number,
): SwingSample[] {
  return samples.filter(
    ({pose}) =>
      computeDistance(pose.leftWrist, pose.rightWrist) >=
      minGapTorsos * torsoPixels,
  );
}

/** Fails when the racket is not in the selected hand while the hands are apart. */
export function checkRacketArm(swing: Swing): void {
  const probabilities = selectWithHandGap(swing, WIDE_HAND_GAP_TORSOS).map(
    ({tip}) => tip?.probability ?? 0,
  );
  const meanProbability = computeMean(probabilities);
  if (
    probabilities.length >= MIN_FRAME_COUNT &&
    meanProbability < MIN_MEAN_TIP_PROBABILITY
  ) {
    throw new AnalysisFailure(
      'no_racket',
      `mean tip probability with the hands apart is ${meanProbability}`,
    );
  }
}

/** With the wrong arm selected, the free hand that helps the racket back looks like a forehand. */
export function checkOneHanded(swing: Swing, stroke: Stroke): void {
  const oneHandedSamples = selectInRange(
    selectWithHandGap(swing, MIN_HAND_GAP_TORSOS),
    createRangeAround(swing.sweep.timeMs, SWEEP_RADIUS_MS),
  );
  if (stroke.family !== 'backhand_side' && oneHandedSamples.length === 0) {
    throw new AnalysisFailure(
      'no_racket',
      `both hands stay on the racket in a ${stroke.id}`,
    );
  }
}
