import {MathUtils, Object3D, Quaternion, type Vector3} from 'three';
import {createAxisRotation, createBasisRotation} from './rotations';
import {RIGHTWARD_SIGN, type Side, type Skeleton} from './Skeleton';

/** The angle between the hand's axis and the shaft in a continental grip. */
const GRIP_DEGREES = 52;
const GRIP_PALM_FRACTION = 0.86;
const GRIP_DEPTH_METERS = 0.032;
const FINGER_SPREAD_REDUCTION = 0.6;

/** Flexion of the three joints of each finger, from index to little finger. */
type FingerFlexionDegrees = number[][];

const GRIP_FLEXION: FingerFlexionDegrees = [
  [20, 66, 40],
  [34, 68, 42],
  [48, 68, 42],
  [62, 66, 40],
];
const RELAXED_FLEXION: FingerFlexionDegrees = [
  [2, 10, 6],
  [8, 16, 8],
  [12, 20, 10],
  [16, 22, 12],
];
const THROAT_FLEXION_DEGREES = 22;

/** Orthonormal axes of a hand in the rest pose. */
interface HandAxes {
  /** From the wrist to the middle knuckle. */
  distal: Vector3;
  /** Towards the thumb. */
  radial: Vector3;
  /** Out of the palm. */
  palmar: Vector3;
}

export function getHandAxes(skeleton: Skeleton, side: Side): HandAxes {
  const distal = skeleton
    .getRestOffset(`wrist.${side}`, `finger3-1.${side}`)
    .normalize();
  const radial = skeleton
    .getRestOffset(`finger5-1.${side}`, `finger2-1.${side}`)
    .projectOnPlane(distal)
    .normalize();
  const palmar = radial
    .clone()
    .cross(distal)
    .multiplyScalar(RIGHTWARD_SIGN[side]);
  return {distal, radial, palmar};
}

function flexFingers(
  skeleton: Skeleton,
  side: Side,
  flexion: FingerFlexionDegrees,
): void {
  const {distal, palmar} = getHandAxes(skeleton, side);
  flexion.forEach((jointDegrees, fingerIndex) => {
    const names = [1, 2, 3].map(
      joint => `finger${fingerIndex + 2}-${joint}.${side}`,
    );
    const direction = skeleton
      .getRestOffset(names[0], names[1])
      .projectOnPlane(palmar)
      .normalize();
    const hinge = direction.clone().cross(palmar);
    names.forEach((name, jointIndex) => {
      skeleton
        .getBone(name)
        .quaternion.copy(createAxisRotation(hinge, jointDegrees[jointIndex]));
    });
    const closedDirection = direction
      .clone()
      .lerp(distal, FINGER_SPREAD_REDUCTION)
      .normalize();
    skeleton
      .getBone(names[0])
      .quaternion.premultiply(
        new Quaternion().setFromUnitVectors(direction, closedDirection),
      );
  });
}

export function flexFreeHand(skeleton: Skeleton, throatHold: number): void {
  const addedDegrees = throatHold * THROAT_FLEXION_DEGREES;
  flexFingers(
    skeleton,
    'L',
    RELAXED_FLEXION.map(finger =>
      finger.map(degrees => degrees + addedDegrees),
    ),
  );
}

/** `target` is relative to the wrist in the rest pose. */
function pointThumb(skeleton: Skeleton, target: Vector3): void {
  const restDirection = skeleton
    .getRestOffset('finger1-2.R', 'finger1-3.R')
    .normalize();
  const direction = skeleton
    .getRestOffset('finger1-2.R', 'wrist.R')
    .add(target)
    .normalize();
  skeleton
    .getBone('finger1-2.R')
    .quaternion.setFromUnitVectors(restDirection, direction);
  skeleton
    .getBone('finger1-3.R')
    .quaternion.copy(createAxisRotation(restDirection.cross(direction), 25));
}

/**
 * Closes the right hand and returns the racket's frame, a child of the wrist:
 * origin in the palm, +y to the tip, +z out of the forehand face.
 */
export function attachGrip(skeleton: Skeleton): Object3D {
  const {distal, palmar} = getHandAxes(skeleton, 'R');
  const shaft = distal
    .clone()
    .applyAxisAngle(palmar, -MathUtils.degToRad(GRIP_DEGREES));
  const grip = new Object3D();
  grip.position
    .copy(skeleton.getRestOffset('wrist.R', 'finger3-1.R'))
    .multiplyScalar(GRIP_PALM_FRACTION)
    .addScaledVector(palmar, GRIP_DEPTH_METERS);
  grip.quaternion.copy(createBasisRotation([shaft, palmar]));
  skeleton.getBone('wrist.R').add(grip);
  flexFingers(skeleton, 'R', GRIP_FLEXION);
  pointThumb(
    skeleton,
    grip.position.clone().addScaledVector(shaft.add(palmar), GRIP_DEPTH_METERS),
  );
  return grip;
}
