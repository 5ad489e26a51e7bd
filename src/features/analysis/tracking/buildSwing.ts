import {AnalysisFailure} from '../AnalysisFailure';
import {computeMedian} from '../math/statistics';
import {findSweep} from '../phases/findSweep';
import type {Sweep} from '../phases/findSweep';
import {createRacketPath} from '../phases/racketPath';
import type {PathPoint} from '../phases/racketPath';
import {measureTorsoPixels} from '../pose';
import {correctWrist} from './correctWrist';
import {removeSideSwaps} from './removeSideSwaps';
import {selectTipPath} from './selectTipPath';
import type {SwingSample} from './swing';
import type {Observation} from './SwingObserver';

const MIN_OBSERVATION_COUNT = 5;
const MIN_RACKET_SHARE = 0.5;

export interface Swing {
  /** In time order. */
  samples: SwingSample[];
  torsoPixels: number;
  path: PathPoint[];
  sweep: Sweep;
}

/** Turns the models' output for single frames into one consistent movement. */
export function buildSwing(allObservations: Observation[]): Swing {
  const observations = removeSideSwaps(allObservations);
  if (observations.length < MIN_OBSERVATION_COUNT) {
    throw new AnalysisFailure(
      'no_swing',
      `only ${observations.length} frames show the player moving`,
    );
  }
  const torsoPixels = computeMedian(
    observations.map(({pose}) => measureTorsoPixels(pose)),
  );
  const tips = selectTipPath(
    observations.map(({racket}) => racket.tips),
    torsoPixels,
  );
  const tipCount = tips.filter(tip => tip !== null).length;
  if (tipCount < MIN_RACKET_SHARE * tips.length) {
    throw new AnalysisFailure(
      'no_racket',
      `${tipCount} of ${tips.length} frames show the racket`,
    );
  }
  const samples = observations.map((observation, index) => ({
    timeMs: observation.timeMs,
    pose: correctWrist(observation, tips[index], torsoPixels),
    tip: tips[index],
  }));
  const path = createRacketPath(samples, torsoPixels);
  return {samples, torsoPixels, path, sweep: findSweep(samples, path)};
}
