import type {Stroke} from 'features/strokes';

import {subtractPoints} from '../math/geometry';
import type {Point} from '../math/geometry';
import {findMaxBy} from '../math/statistics';
import {findNearestSample, listTimes} from '../math/timeSeries';
import type {SwingSample} from '../tracking/swing';
import {estimateSwingDirection, getDirectionWeight} from './swingDirection';
import {interpolatePath} from './racketPath';
import type {PathPoint} from './racketPath';

/** Longer than a tracking error of one frame, shorter than a backswing. */
const SPEED_RADIUS_MS = 70;
/** It ends before a follow-through wraps round the body. */
const DIRECTION_RANGE = {startMs: -250, endMs: 100};
/** In torso lengths a second. Anything faster is a forward swing, wherever it seems to go. */
const MAX_BACKSWING_SPEED = 10.5;
const SEARCH_STEP_MS = 15;

/** The fastest part of the forward swing across the picture. Contact is at most 0.2 s away. */
export interface Sweep {
  timeMs: number;
  torsosPerSecond: number;
}

export function measureTravel(
  path: PathPoint[],
  timeMs: number,
  radiusMs: number,
): Point {
  return subtractPoints(
    interpolatePath(path, timeMs + radiusMs),
    interpolatePath(path, timeMs - radiusMs),
  );
}

export function measureSpeed(path: PathPoint[], timeMs: number): number {
  const {x, y} = measureTravel(path, timeMs, SPEED_RADIUS_MS);
  return (1000 * Math.hypot(x, y)) / (2 * SPEED_RADIUS_MS);
}

export function findSweep(
  samples: SwingSample[],
  path: PathPoint[],
  stroke: Stroke,
): Sweep {
  const direction = estimateSwingDirection(samples, stroke);
  const range = {startMs: path[0].timeMs, endMs: path[path.length - 1].timeMs};
  const sweeps = listTimes(range, SEARCH_STEP_MS).map(timeMs => {
    const start = findNearestSample(samples, timeMs + DIRECTION_RANGE.startMs);
    const end = findNearestSample(samples, timeMs + DIRECTION_RANGE.endMs);
    const speed = measureSpeed(path, timeMs);
    const weight =
      speed > MAX_BACKSWING_SPEED
        ? 1
        : getDirectionWeight(start.pose, end.pose, direction);
    return {timeMs, torsosPerSecond: weight * speed};
  });
  return findMaxBy(sweeps, ({torsosPerSecond}) => torsosPerSecond);
}
