import {getSideSign} from 'features/strokes';
import type {StrokeFamily} from 'features/strokes';

import {computeSoftArgmax, findMaxBy} from '../math/statistics';
import {findNearestSample, listTimes, shiftRange} from '../math/timeSeries';
import type {SwingSample} from '../tracking/swing';
import {measureHandSetback} from './swingDirection';

const SEARCH_STEP_MS = 15;

/** Relative to contact. Each ends where the shoulders start to turn back. */
const BACKSWING_RANGE = {startMs: -500, endMs: -200};
const OVERHEAD_BACKSWING_RANGE = {startMs: -490, endMs: -320};
const HAND_TOLERANCE_METERS = 0.08;

/** Relative to contact. The racket drops while the legs already push up. */
const RACKET_DROP_RANGE = {startMs: -260, endMs: -80};
/** A tip that cannot be seen at this time is most likely behind the back. */
const HIDDEN_TIP_DROP_TORSOS = 0.3;

/** Returns the time at which the racket hand is furthest from the net. */
export function detectBackswingEnd(
  samples: SwingSample[],
  contactMs: number,
  family: StrokeFamily,
  bearingDegrees: number,
): number {
  const netYawDegrees = -getSideSign(family) * bearingDegrees;
  const range =
    family === 'overhead' ? OVERHEAD_BACKSWING_RANGE : BACKSWING_RANGE;
  const times = listTimes(shiftRange(range, contactMs), SEARCH_STEP_MS);
  const setbacks = times.map(timeMs =>
    measureHandSetback(findNearestSample(samples, timeMs).pose, netYawDegrees),
  );
  return computeSoftArgmax(times, setbacks, HAND_TOLERANCE_METERS);
}

/** Returns the time of the sample in which the tip hangs lowest under the wrist. */
export function detectRacketDrop(
  samples: SwingSample[],
  contactMs: number,
  torsoPixels: number,
): number {
  const times = listTimes(
    shiftRange(RACKET_DROP_RANGE, contactMs),
    SEARCH_STEP_MS,
  );
  const lowestSample = findMaxBy(
    times.map(timeMs => findNearestSample(samples, timeMs)),
    ({pose, tip}) =>
      tip ? (tip.y - pose.rightWrist.y) / torsoPixels : HIDDEN_TIP_DROP_TORSOS,
  );
  return lowestSample.timeMs;
}
