import {interpolatePoint, subtractPoints} from '../math/geometry';
import type {Point} from '../math/geometry';
import {findNeighbors} from '../math/timeSeries';
import {getHipCenter} from '../pose';
import type {SwingSample} from '../tracking/swing';

/** Halfway along the shaft, an error in either the wrist or the tip counts half. */
const THROAT_FRACTION = 0.5;

/** The racket's throat in torso lengths from the hip centre, so that footwork and camera shake cancel. */
export interface PathPoint extends Point {
  timeMs: number;
}

/** Where the tip is missing, the racket follows the wrist. At least one sample must have a tip. */
export function createRacketPath(
  samples: SwingSample[],
  torsoPixels: number,
): PathPoint[] {
  const shafts = samples.flatMap(({timeMs, pose, tip}) =>
    tip ? [{timeMs, ...subtractPoints(tip, pose.rightWrist)}] : [],
  );
  return samples.map(({timeMs, pose}) => {
    const wrist = subtractPoints(pose.rightWrist, getHipCenter(pose));
    const shaft = interpolatePath(shafts, timeMs);
    return {
      timeMs,
      x: (wrist.x + THROAT_FRACTION * shaft.x) / torsoPixels,
      y: (wrist.y + THROAT_FRACTION * shaft.y) / torsoPixels,
    };
  });
}

export function interpolatePath(path: PathPoint[], timeMs: number): Point {
  const {previous, next, fraction} = findNeighbors(path, timeMs);
  return interpolatePoint(previous, next, fraction);
}
