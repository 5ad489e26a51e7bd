import {AnalysisFailure} from '../AnalysisFailure';
import {computeDistance} from '../math/geometry';
import {computeMean} from '../math/statistics';
import type {Swing} from '../tracking/buildSwing';

const MIN_RACKET_SHARE = 0.5;

/** Hands this far apart cannot both be on the racket. */
const MIN_HAND_GAP_TORSOS = 0.9;
const MIN_FRAME_COUNT = 4;
const MIN_MEAN_TIP_PROBABILITY = 0.15;

export function checkRacketShare({samples}: Swing): void {
  const tipCount = samples.filter(({tip}) => tip !== null).length;
  if (tipCount < MIN_RACKET_SHARE * samples.length) {
    throw new AnalysisFailure(
      'no_racket',
      `${tipCount} of ${samples.length} frames show the racket`,
    );
  }
}

/** Fails when the racket is not in the selected hand while the hands are apart. */
export function checkRacketArm({samples, torsoPixels}: Swing): void {
  const probabilities = samples
    .filter(
      ({pose}) =>
        computeDistance(pose.leftWrist, pose.rightWrist) >=
        MIN_HAND_GAP_TORSOS * torsoPixels,
    )
    .map(({tip}) => tip?.probability ?? 0);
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
