import {MathUtils, type Quaternion, type Vector3} from 'three';
import {alignAxes} from './rotations';

/** An arm or a leg in the rest pose: two bone offsets and the hinge axis. */
export interface Limb {
  upper: Vector3;
  lower: Vector3;
  hinge: Vector3;
}

export interface LimbSolution {
  upperRotation: Quaternion;
  lowerRotation: Quaternion;
  upperDirection: Vector3;
  lowerDirection: Vector3;
  hinge: Vector3;
}

/** The law of cosines; 0 or π when the sides form no triangle. */
function computeTriangleRadians(
  firstSide: number,
  secondSide: number,
  oppositeSide: number,
): number {
  const cosine =
    (firstSide ** 2 + secondSide ** 2 - oppositeSide ** 2) /
    (2 * firstSide * secondSide);
  return Math.acos(MathUtils.clamp(cosine, -1, 1));
}

/** Returns the interior hinge angle at which the limb spans `reachMeters`. */
export function computeHingeDegrees(limb: Limb, reachMeters: number): number {
  return MathUtils.radToDeg(
    computeTriangleRadians(
      limb.upper.length(),
      limb.lower.length(),
      reachMeters,
    ),
  );
}

/**
 * Two-bone inverse kinematics. `target` is the limb's end relative to its root,
 * and the hinge joint moves out towards `pole`.
 */
export function solveLimb(
  limb: Limb,
  target: Vector3,
  pole: Vector3,
): LimbSolution {
  const upperMeters = limb.upper.length();
  const rootRadians = computeTriangleRadians(
    upperMeters,
    target.length(),
    limb.lower.length(),
  );
  const hinge = pole.clone().cross(target).normalize();
  const upperDirection = target
    .clone()
    .normalize()
    .applyAxisAngle(hinge, -rootRadians);
  const lowerDirection = target
    .clone()
    .addScaledVector(upperDirection, -upperMeters)
    .normalize();
  return {
    upperRotation: alignAxes([limb.upper, limb.hinge], [upperDirection, hinge]),
    lowerRotation: alignAxes([limb.lower, limb.hinge], [lowerDirection, hinge]),
    upperDirection,
    lowerDirection,
    hinge,
  };
}
