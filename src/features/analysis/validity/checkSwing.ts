import type {Stroke} from 'features/strokes';

import {AnalysisFailure} from '../AnalysisFailure';
import {
  createRangeAround,
  findNeighbors,
  listTimes,
  shiftRange,
} from '../math/timeSeries';
import {measureSpeed} from '../phases/findSweep';
import type {Swing} from '../tracking/buildSwing';
import type {SwingSample} from '../tracking/swing';

/** Speeds of the racket's throat in torso lengths a second. A walker's racket reaches 5. */
const MIN_VOLLEY_SPEED = 2.8;
const MIN_FULL_SWING_SPEED = 7;
/** Faster than an arm can cross the body: the track has jumped. */
const MAX_SPEED = 35;

/** At real speed a racket is over half its top speed for 0.1 to 0.4 s. */
const MAX_FAST_DURATION_MS = 560;
const FAST_SEARCH_RADIUS_MS = 500;
const TIME_STEP_MS = 10;

/** Relative to contact: from the end of the backswing into the follow-through. */
const REQUIRED_RANGE = {startMs: -350, endMs: 200};
const MAX_GAP_MS = 170;
/** One missing frame at 24 fps. */
const MAX_CONTACT_GAP_MS = 85;

/** Fails walking, waiting and slow motion. */
export function checkSwingSpeed({path, sweep}: Swing, stroke: Stroke): void {
  const speed = sweep.torsosPerSecond;
  const minSpeed = stroke.isVolley ? MIN_VOLLEY_SPEED : MIN_FULL_SWING_SPEED;
  if (speed < minSpeed || speed > MAX_SPEED) {
    throw new AnalysisFailure(
      'no_swing',
      `racket speed is ${speed} torso lengths a second`,
    );
  }
  const times = listTimes(
    createRangeAround(sweep.timeMs, FAST_SEARCH_RADIUS_MS),
    TIME_STEP_MS,
  );
  const fastDurationMs =
    TIME_STEP_MS *
    times.filter(timeMs => measureSpeed(path, timeMs) > speed / 2).length;
  if (fastDurationMs > MAX_FAST_DURATION_MS) {
    throw new AnalysisFailure(
      'no_swing',
      `the fast part of the swing lasts ${fastDurationMs} ms`,
    );
  }
}

/** Returns the time between the samples around `timeMs`; Infinity beyond either end. */
function measureGapMs(samples: SwingSample[], timeMs: number): number {
  const {previous, next} = findNeighbors(samples, timeMs);
  return previous.timeMs <= timeMs && timeMs <= next.timeMs
    ? next.timeMs - previous.timeMs
    : Infinity;
}

/** Fails a swing that is cut off, or has too few frames to be timed. */
export function checkSwingCoverage(
  samples: SwingSample[],
  contactMs: number,
): void {
  const times = listTimes(shiftRange(REQUIRED_RANGE, contactMs), TIME_STEP_MS);
  const longestGapMs = Math.max(
    ...times.map(timeMs => measureGapMs(samples, timeMs)),
  );
  const contactGapMs = measureGapMs(samples, contactMs);
  if (longestGapMs > MAX_GAP_MS || contactGapMs > MAX_CONTACT_GAP_MS) {
    throw new AnalysisFailure(
      'no_swing',
      `frames are ${contactGapMs} ms apart at contact and up to ${longestGapMs} ms in the swing`,
    );
  }
}
