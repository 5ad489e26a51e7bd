import type {Quaternion} from 'three';
import {getHandAxes} from './hands';
import type {LimbSolution} from './limb';
import type {WristAngles} from './pose';
import {alignAxes, createAxisRotation, measureSignedDegrees} from './rotations';
import {RIGHTWARD_SIGN, type Side, type Skeleton} from './Skeleton';

/** Returns the right hand's world rotation for anatomical wrist angles. */
export function bendWrist(
  skeleton: Skeleton,
  arm: LimbSolution,
  angles: WristAngles,
): Quaternion {
  const {distal, radial, palmar} = getHandAxes(skeleton, 'R');
  return alignAxes(
    [distal, palmar],
    [arm.lowerDirection, arm.hinge.clone().negate()],
  )
    .multiply(createAxisRotation(distal, -angles.pronation))
    .multiply(createAxisRotation(radial, -angles.extension))
    .multiply(createAxisRotation(palmar, -angles.deviation));
}

/** At 0 the palm faces along the elbow's hinge, towards the body's midline. */
export function measurePronationDegrees(
  skeleton: Skeleton,
  side: Side,
  arm: LimbSolution,
  hand: Quaternion,
): number {
  const sign = -RIGHTWARD_SIGN[side];
  const palmar = getHandAxes(skeleton, side).palmar.applyQuaternion(hand);
  return (
    sign *
    measureSignedDegrees(
      arm.hinge.clone().multiplyScalar(sign),
      palmar,
      arm.lowerDirection,
    )
  );
}
