import {computeDistance} from '../math/geometry';
import type {Region} from '../sampling/region';

/** No stroke leans further. Beyond it the picture is sideways or the body is not one. */
const MAX_LEAN_RADIANS = Math.PI / 3;
/** About one hip width. */
const SAME_BODY_DISTANCE_SIDES = 0.12;
/** A sprint covers about half a region between two scanned frames. */
const MAX_STEP_SIDES = 0.5;
/** Raising the racket arm enlarges the region by about a third. */
const MAX_SIDE_RATIO = 1.6;

export function isUprightBody(region: Region): boolean {
  return Math.abs(region.rotationRadians) <= MAX_LEAN_RADIANS;
}

/** Tells whether two regions of one frame enclose the same body. */
export function isSameBody(first: Region, second: Region): boolean {
  return (
    computeDistance(first.center, second.center) <
    SAME_BODY_DISTANCE_SIDES * Math.max(first.side, second.side)
  );
}

/** Tells whether a body can have moved from `previous` to `next` without a jump in position or scale. */
export function isContinuousStep(previous: Region, next: Region): boolean {
  const sideRatio = Math.max(
    next.side / previous.side,
    previous.side / next.side,
  );
  const distance = computeDistance(previous.center, next.center);
  return (
    isUprightBody(next) &&
    sideRatio <= MAX_SIDE_RATIO &&
    distance <= MAX_STEP_SIDES * previous.side
  );
}
