import {computeDistance} from '../math/geometry';
import type {Point} from '../math/geometry';
import type {Region} from '../sampling/region';

/** BlazePose expects the body's enclosing circle with a margin of 25%. */
const REGION_SIDE_PER_RADIUS = 2.5;

export function computeSigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** `topPoint` is where the trunk's axis meets the circle that encloses the body. */
export function createBodyRegion(hipCenter: Point, topPoint: Point): Region {
  return {
    center: hipCenter,
    side: REGION_SIDE_PER_RADIUS * computeDistance(hipCenter, topPoint),
    rotationRadians: Math.atan2(
      topPoint.x - hipCenter.x,
      hipCenter.y - topPoint.y,
    ),
  };
}
