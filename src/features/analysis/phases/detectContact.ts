import {getSideSign} from 'features/strokes';
import type {Stroke} from 'features/strokes';

import {clampValue, computeSoftArgmax, findMaxIndex} from '../math/statistics';
import {listTimes, shiftRange} from '../math/timeSeries';
import {interpolatePath} from './racketPath';
import type {PathPoint} from './racketPath';

const SEARCH_STEP_MS = 4;
const MAX_BEARING_DEGREES = 70;

const REACH_SEARCH_RANGE = {startMs: -220, endMs: 130};
/** Reaches within about this many torso lengths of the greatest share in the contact time. */
const REACH_TOLERANCE = 0.04;
/** A bandeja or víbora is met beside the head, a smash above it. */
export const SIDEARM_HEIGHT_SHARE = 0.35;
const SMASH_HEIGHT_SHARE = 0.6;
/** From the side, the racket looks furthest out just before contact. */
const REACH_LEAD_MS_PER_DEGREE = 0.45;

const CROSSING_SEARCH_RANGE = {startMs: -220, endMs: 220};
/** How much of its way across the picture the racket has gone at contact, seen from the front. */
const FRONTAL_CROSSING_SHARE = 0.01;
const VOLLEY_CROSSING_SHARE = 0.09;
/** From the side, the racket's way towards the net also crosses the picture. */
const CROSSING_SHARE_PER_DEGREE = 0.005;
/** A full reach that is earlier still is the preparation of a ball taken low. */
const MAX_CROSSING_LAG_MS = 40;

/** Returns the time near the sweep at which the racket is furthest up and out. */
export function findFullReach(
  path: PathPoint[],
  sweepMs: number,
  heightShare: number,
): number {
  const times = listTimes(
    shiftRange(REACH_SEARCH_RANGE, sweepMs),
    SEARCH_STEP_MS,
  );
  const reaches = times.map(timeMs => {
    const {x, y} = interpolatePath(path, timeMs);
    return -(1 - heightShare) * x - heightShare * y;
  });
  return computeSoftArgmax(times, reaches, REACH_TOLERANCE);
}

/** Returns the time at which the racket has gone `share` of its way across the picture. */
function findCrossing(
  path: PathPoint[],
  sweepMs: number,
  sideSign: number,
  share: number,
): number {
  const times = listTimes(
    shiftRange(CROSSING_SEARCH_RANGE, sweepMs),
    SEARCH_STEP_MS,
  );
  const reaches = times.map(
    timeMs => -sideSign * interpolatePath(path, timeMs).x,
  );
  const widestIndex = findMaxIndex(
    reaches.filter((_, index) => times[index] <= sweepMs),
  );
  const crossingLength =
    reaches[widestIndex] - Math.min(...reaches.slice(widestIndex));
  const expectedReach = reaches[widestIndex] - share * crossingLength;
  return times[
    reaches.findIndex(
      (reach, index) => index >= widestIndex && reach <= expectedReach,
    )
  ];
}

/**
 * Returns the contact time, which may lie between frames. It precedes the
 * sweep, because at contact the racket moves partly towards the lens.
 */
export function detectContact(
  path: PathPoint[],
  sweepMs: number,
  stroke: Stroke,
  bearingDegrees: number,
): number {
  const bearing = clampValue(bearingDegrees, 0, MAX_BEARING_DEGREES);
  if (stroke.id === 'kick_smash') {
    return findFullReach(path, sweepMs, SMASH_HEIGHT_SHARE);
  }
  const frontalShare = stroke.isVolley
    ? VOLLEY_CROSSING_SHARE
    : FRONTAL_CROSSING_SHARE;
  const share = frontalShare + CROSSING_SHARE_PER_DEGREE * bearing;
  const crossingMs = findCrossing(
    path,
    sweepMs,
    getSideSign(stroke.family),
    share,
  );
  if (stroke.family !== 'overhead') {
    return crossingMs;
  }
  const fullReachMs = findFullReach(path, sweepMs, SIDEARM_HEIGHT_SHARE);
  return Math.max(
    fullReachMs + REACH_LEAD_MS_PER_DEGREE * bearing,
    crossingMs - MAX_CROSSING_LAG_MS,
  );
}
