import {
  computeAngleDegrees,
  computeDepthExtent,
  computePictureAngleDegrees,
} from '../math/geometry';
import {isVisible} from '../pose';
import type {Pose} from '../pose';
import type {ScaledSample} from './bodyScale';

/** No elbow closes further, so a smaller angle is an arm seen end-on. */
const MIN_ELBOW_DEGREES = 35;

function isArmVisible({rightShoulder, rightElbow, rightWrist}: Pose): boolean {
  return [rightShoulder, rightElbow, rightWrist].every(isVisible);
}

/**
 * The pose model places joints well in the picture but poorly in depth, so depth
 * comes from each bone's foreshortening. In an arm that reaches out, both bones
 * point towards the lens or both away from it.
 */
export function measureElbowAngle({pose, scale}: ScaledSample): number | null {
  if (!isArmVisible(pose)) {
    return null;
  }
  const {rightShoulder: shoulder, rightElbow: elbow, rightWrist: wrist} = pose;
  return computeAngleDegrees(
    {...shoulder, z: computeDepthExtent(shoulder, elbow, scale.upperArm)},
    {...elbow, z: 0},
    {...wrist, z: -computeDepthExtent(elbow, wrist, scale.forearm)},
  );
}

/** For a forearm that folds back towards the head, where the angle in the picture is the better estimate. */
export function measureFoldedElbowAngle({pose}: ScaledSample): number | null {
  const angleDegrees = computePictureAngleDegrees(
    pose.rightShoulder,
    pose.rightElbow,
    pose.rightWrist,
  );
  return isArmVisible(pose) && angleDegrees >= MIN_ELBOW_DEGREES
    ? angleDegrees
    : null;
}
