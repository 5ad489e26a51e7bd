import type {Stroke} from 'features/strokes';

import {AnalysisFailure} from '../AnalysisFailure';
import {createRangeAround, selectInRange} from '../math/timeSeries';
import {findFullReach, SIDEARM_HEIGHT_SHARE} from '../phases/detectContact';
import {measureTravel} from '../phases/findSweep';
import {interpolatePath} from '../phases/racketPath';
import type {Swing} from '../tracking/buildSwing';

const TRAVEL_RADIUS_MS = 200;
const SWING_RADIUS_MS = 500;

/**
 * Heights of the racket's throat above the hips, in torso lengths. The limits
 * overlap, because a ball taken too high or too low deserves advice, not a refusal.
 */
const MIN_OVERHEAD_HEIGHT = 0.6;
const MAX_GROUNDSTROKE_HEIGHT = 1.3;
const MAX_VOLLEY_HEIGHT = 1.7;
/** A racket that never rises above the hips is being carried. */
const MIN_PEAK_HEIGHT = 0.1;
/** Only a smash is met this high, and it may sweep in any direction. */
const MIN_SMASH_HEIGHT = 1.8;
/** A forehand sweeps upwards; a bandeja or víbora does not. */
const MAX_OVERHEAD_RISE = 0.4;

/** Torso lengths that describe a swing, whichever stroke was selected. */
export interface SwingShape {
  /** The racket's height at full reach. */
  height: number;
  /** Positive from the racket side towards the free arm's side. */
  crossing: number;
  rise: number;
}

export function isPlausibleShape(
  {height, crossing, rise}: SwingShape,
  stroke: Stroke,
): boolean {
  switch (stroke.family) {
    case 'overhead':
      return (
        height >= MIN_SMASH_HEIGHT ||
        (height >= MIN_OVERHEAD_HEIGHT &&
          crossing > 0 &&
          rise <= MAX_OVERHEAD_RISE)
      );
    case 'forehand_side':
      return (
        crossing > 0 &&
        height <=
          (stroke.isVolley ? MAX_VOLLEY_HEIGHT : MAX_GROUNDSTROKE_HEIGHT)
      );
    case 'backhand_side':
      return crossing < 0 && height < MIN_SMASH_HEIGHT;
  }
}

/** Fails a swing that plainly belongs to another family than `stroke`, or to none. */
export function checkStrokeFamily({path, sweep}: Swing, stroke: Stroke): void {
  const nearbyPoints = selectInRange(
    path,
    createRangeAround(sweep.timeMs, SWING_RADIUS_MS),
  );
  if (nearbyPoints.every(({y}) => -y < MIN_PEAK_HEIGHT)) {
    throw new AnalysisFailure('no_swing', 'the racket stays below the hips');
  }
  const travel = measureTravel(path, sweep.timeMs, TRAVEL_RADIUS_MS);
  const fullReach = interpolatePath(
    path,
    findFullReach(path, sweep.timeMs, SIDEARM_HEIGHT_SHARE),
  );
  const shape = {height: -fullReach.y, crossing: travel.x, rise: -travel.y};
  if (!isPlausibleShape(shape, stroke)) {
    throw new AnalysisFailure(
      'wrong_stroke',
      `${JSON.stringify(shape)} does not fit ${stroke.id}`,
    );
  }
}
