import {MathUtils, type Object3D, type Quaternion} from 'three';
import {getHandAxes} from './hands';
import type {LimbSolution} from './limb';
import type {Pose, WristAngles} from './pose';
import {
  alignAxes,
  createAxisRotation,
  createBasisRotation,
  createDirection,
  measureSignedDegrees,
} from './rotations';
import {RIGHTWARD_SIGN, type Side, type Skeleton} from './Skeleton';

/** Returns the right hand's world rotation that realises `pose.racket`. */
export function aimRacket(
  grip: Object3D,
  arm: LimbSolution,
  {racket, chest}: Pose,
): Quaternion {
  const shaft = createDirection(chest.turn + racket.azimuth, racket.elevation);
  const face = shaft
    .clone()
    .cross(arm.lowerDirection)
    .applyQuaternion(createAxisRotation(shaft, -racket.roll));
  return createBasisRotation([shaft, face]).multiply(
    grip.quaternion.clone().invert(),
  );
}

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

/** The inverse of `bendWrist`, for the posed right hand. */
export function measureWristAngles(
  skeleton: Skeleton,
  arm: LimbSolution,
): WristAngles {
  const hand = skeleton.getRotation('wrist.R');
  const axes = getHandAxes(skeleton, 'R');
  const palmar = axes.palmar.applyQuaternion(hand);
  const distal = axes.distal.applyQuaternion(hand);
  return {
    pronation: measurePronationDegrees(skeleton, 'R', arm, hand),
    extension: MathUtils.radToDeg(Math.asin(palmar.dot(arm.lowerDirection))),
    deviation: -measureSignedDegrees(arm.lowerDirection, distal, palmar),
  };
}
