import type {Stroke} from 'features/strokes';

import {AnalysisFailure} from '../AnalysisFailure';
import {createRangeAround, listTimes, shiftRange} from '../math/timeSeries';
import type {TimeRange} from '../math/timeSeries';
import {findFullReach, SIDEARM_HEIGHT_SHARE} from '../phases/detectContact';
import {measureTravel} from '../phases/findSweep';
import {interpolatePath} from '../phases/racketPath';
import type {PathPoint} from '../phases/racketPath';
import type {Swing} from '../tracking/buildSwing';

const TRAVEL_RADIUS_MS = 200;
const SWING_RADIUS_MS = 500;
/** Both are relative to full reach. */
const APPROACH_RANGE = {startMs: -120, endMs: 0};
const DESCENT_RANGE = {startMs: 0, endMs: 360};
const TIME_STEP_MS = 10;

/**
 * Heights of the racket's throat above the hips, in torso lengths. The limits
 * overlap, because a ball taken too high or too low deserves advice, not a refusal.
 */
const MIN_OVERHEAD_HEIGHT = 0.6;
const MAX_GROUNDSTROKE_HEIGHT = 1.25;
const MAX_VOLLEY_HEIGHT = 1.7;
/** A racket that never rises above the hips is being carried. */
const MIN_PEAK_HEIGHT = 0.1;
/** Only a smash is met this high, and it may sweep in any direction. */
const MIN_SMASH_HEIGHT = 1.8;
/** A forehand sweeps upwards; a bandeja or víbora does not. */
const MAX_SIDEARM_RISE = 0.4;
/** An arm that points at the ball rises and stays up. */
const MAX_SMASH_RISE = 1.3;
const MIN_OVERHEAD_DESCENT = 0.15;

/** Torso lengths that describe a swing, whichever stroke was selected. */
interface SwingShape {
  /** The racket's greatest height on its way to full reach. */
  height: number;
  /** How far it falls after that. */
  descent: number;
  /** Positive from the racket side towards the free arm's side. */
  crossing: number;
  rise: number;
}

function listHeights(path: PathPoint[], range: TimeRange): number[] {
  return listTimes(range, TIME_STEP_MS).map(
    timeMs => -interpolatePath(path, timeMs).y,
  );
}

function measureShape({path, sweep}: Swing): SwingShape {
  const reachMs = findFullReach(path, sweep.timeMs, SIDEARM_HEIGHT_SHARE);
  const height = Math.max(
    ...listHeights(path, shiftRange(APPROACH_RANGE, reachMs)),
  );
  const lowestHeight = Math.min(
    ...listHeights(path, shiftRange(DESCENT_RANGE, reachMs)),
  );
  const travel = measureTravel(path, sweep.timeMs, TRAVEL_RADIUS_MS);
  return {
    height,
    descent: height - lowestHeight,
    crossing: travel.x,
    rise: -travel.y,
  };
}

function isPlausibleShape(
  {height, descent, crossing, rise}: SwingShape,
  stroke: Stroke,
): boolean {
  const isSmash = height >= MIN_SMASH_HEIGHT && rise <= MAX_SMASH_RISE;
  const isSidearm =
    height >= MIN_OVERHEAD_HEIGHT && crossing > 0 && rise <= MAX_SIDEARM_RISE;
  switch (stroke.family) {
    case 'overhead':
      return descent >= MIN_OVERHEAD_DESCENT && (isSmash || isSidearm);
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
export function checkStrokeFamily(swing: Swing, stroke: Stroke): void {
  const heights = listHeights(
    swing.path,
    createRangeAround(swing.sweep.timeMs, SWING_RADIUS_MS),
  );
  if (Math.max(...heights) < MIN_PEAK_HEIGHT) {
    throw new AnalysisFailure('no_swing', 'the racket stays below the hips');
  }
  const shape = measureShape(swing);
  if (!isPlausibleShape(shape, stroke)) {
    throw new AnalysisFailure(
      'wrong_stroke',
      `${JSON.stringify(shape)} does not fit ${stroke.id}`,
    );
  }
}
