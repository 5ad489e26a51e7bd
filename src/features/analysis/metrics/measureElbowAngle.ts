import {computeAngleDegrees, computeDepthExtent} from '../math/geometry';
import {isVisible} from '../pose';
import type {ScaledSample} from './bodyScale';

/**
 * The pose model places joints well in the picture but poorly in depth, so depth
 * comes from each bone's foreshortening. In a stroke, upper arm and forearm both
 * point towards the lens or both away from it.
 */
export function measureElbowAngle({pose, scale}: ScaledSample): number | null {
  const {rightShoulder: shoulder, rightElbow: elbow, rightWrist: wrist} = pose;
  if (![shoulder, elbow, wrist].every(isVisible)) {
    return null;
  }
  return computeAngleDegrees(
    {...shoulder, z: computeDepthExtent(shoulder, elbow, scale.upperArm)},
    {...elbow, z: 0},
    {...wrist, z: -computeDepthExtent(elbow, wrist, scale.forearm)},
  );
}
