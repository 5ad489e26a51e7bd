import {Euler, MathUtils, Matrix4, Quaternion, Vector3} from 'three';

const {degToRad} = MathUtils;

/** A direction, and a second one that fixes the roll about it. */
type AxisPair = [primary: Vector3, secondary: Vector3];

/** Azimuth 0 is +z (the net) and +90 is -x (the player's right). */
export function createDirection(
  azimuthDegrees: number,
  elevationDegrees: number,
): Vector3 {
  return new Vector3().setFromSphericalCoords(
    1,
    degToRad(90 - elevationDegrees),
    degToRad(-azimuthDegrees),
  );
}

export function createAxisRotation(
  axis: Vector3,
  angleDegrees: number,
): Quaternion {
  return new Quaternion().setFromAxisAngle(
    axis.clone().normalize(),
    degToRad(angleDegrees),
  );
}

/** Turns to the right, then leans forwards, then tilts to the right. */
export function createBodyRotation(
  turnDegrees: number,
  leanDegrees = 0,
  tiltDegrees = 0,
): Quaternion {
  return new Quaternion().setFromEuler(
    new Euler(
      degToRad(leanDegrees),
      degToRad(-turnDegrees),
      degToRad(tiltDegrees),
      'YXZ',
    ),
  );
}

/** Returns the rotation that takes +y to `primary` and +z towards `secondary`. */
export function createBasisRotation([
  primary,
  secondary,
]: AxisPair): Quaternion {
  const yAxis = primary.clone().normalize();
  const xAxis = yAxis.clone().cross(secondary).normalize();
  const zAxis = xAxis.clone().cross(yAxis);
  return new Quaternion().setFromRotationMatrix(
    new Matrix4().makeBasis(xAxis, yAxis, zAxis),
  );
}

export function alignAxes(source: AxisPair, target: AxisPair): Quaternion {
  return createBasisRotation(target).multiply(
    createBasisRotation(source).invert(),
  );
}

/** Returns the right-handed angle about the unit `axis`, from -180 to 180. */
export function measureSignedDegrees(
  source: Vector3,
  target: Vector3,
  axis: Vector3,
): number {
  const start = source.clone().projectOnPlane(axis);
  return MathUtils.radToDeg(
    Math.atan2(start.clone().cross(target).dot(axis), start.dot(target)),
  );
}
