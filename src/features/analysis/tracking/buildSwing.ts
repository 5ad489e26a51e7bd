import type {Stroke} from 'features/strokes';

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

export interface Swing {
  /** In time order. */
  samples: SwingSample[];
  torsoPixels: number;
  path: PathPoint[];
  sweep: Sweep;
}

/** Turns the models' output for single frames into one consistent movement. */
export function buildSwing(
  allObservations: Observation[],
  stroke: Stroke,
): Swing {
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
  if (tips.every(tip => tip === null)) {
    throw new AnalysisFailure('no_racket', 'no frame shows the racket');
  }
  const samples = observations.map((observation, index) => ({
    timeMs: observation.timeMs,
    pose: correctWrist(observation, tips[index], torsoPixels),
    tip: tips[index],
  }));
  const path = createRacketPath(samples, torsoPixels);
  return {samples, torsoPixels, path, sweep: findSweep(samples, path, stroke)};
}
