import {MathUtils, Quaternion, Vector3, type Object3D} from 'three';
import {flexFreeHand, getHandAxes} from './hands';
import {solveLimb, type Limb, type LimbSolution} from './limb';
import type {Pose} from './pose';
import {
  alignAxes,
  createAxisRotation,
  createBodyRotation,
  createDirection,
} from './rotations';
import {RIGHTWARD_SIGN, type Side, type Skeleton} from './Skeleton';
import {bendWrist, measurePronationDegrees} from './wrist';

const MAX_ELBOW_DEGREES = 178;
const CLAVICLE_LIFT_DEGREES = 15;
const CLAVICLE_REACH_DEGREES = 11;
/** The free wrist on the racket's throat, in the grip's frame. */
const THROAT_WRIST_POSITION = new Vector3(-0.06, 0.045, 0.085);
const THROAT_FINGER_DIRECTION = new Vector3(0.6, 0.7, -0.4);

function getArmLimb(skeleton: Skeleton, side: Side): Limb {
  const upper = skeleton.getRestOffset(
    `upperarm01.${side}`,
    `lowerarm01.${side}`,
  );
  const lower = skeleton.getRestOffset(`lowerarm01.${side}`, `wrist.${side}`);
  return {upper, lower, hinge: upper.clone().cross(lower).normalize()};
}

/** Returns the elbow and the wrist relative to the shoulder. */
function computeArmOffsets(
  limb: Limb,
  pose: Pose,
  side: Side,
): {elbow: Vector3; wrist: Vector3} {
  const angles = side === 'R' ? pose.racketArm : pose.freeArm;
  const sign = RIGHTWARD_SIGN[side];
  const azimuth = pose.chest.turn + sign * angles.azimuth;
  const upperDirection = createDirection(azimuth, angles.elevation);
  const bendDirection = createDirection(azimuth - sign * 90, 0).applyQuaternion(
    createAxisRotation(upperDirection, sign * angles.twist),
  );
  const flexionRadians = MathUtils.degToRad(
    180 - Math.min(angles.elbow, MAX_ELBOW_DEGREES),
  );
  const elbow = upperDirection.clone().multiplyScalar(limb.upper.length());
  const wrist = upperDirection
    .multiplyScalar(Math.cos(flexionRadians))
    .addScaledVector(bendDirection, Math.sin(flexionRadians))
    .multiplyScalar(limb.lower.length())
    .add(elbow);
  return {elbow, wrist};
}

/** Shares lift and twist among four bones; on one alone the armpit collapses. */
function poseShoulder(skeleton: Skeleton, side: Side, arm: LimbSolution): void {
  const sign = RIGHTWARD_SIGN[side];
  const chest = skeleton.getRotation('spine01');
  const direction = arm.upperDirection
    .clone()
    .applyQuaternion(chest.clone().invert());
  const liftDegrees = Math.max(0, direction.y + 0.45) * CLAVICLE_LIFT_DEGREES;
  const reachDegrees = direction.z * CLAVICLE_REACH_DEGREES;
  const clavicle = chest
    .clone()
    .multiply(createBodyRotation(-sign * reachDegrees, 0, -sign * liftDegrees));
  const restDirection = getArmLimb(skeleton, side).upper.normalize();
  const swing = chest.multiply(
    new Quaternion().setFromUnitVectors(restDirection, direction),
  );
  skeleton.setRotation(`clavicle.${side}`, clavicle);
  skeleton.setRotation(`shoulder01.${side}`, clavicle.slerp(swing, 0.28));
  skeleton.setRotation(
    `upperarm01.${side}`,
    swing.clone().slerp(arm.upperRotation, 0.35),
  );
  skeleton.setRotation(
    `upperarm02.${side}`,
    swing.slerp(arm.upperRotation, 0.85),
  );
}

/** Spreads pronation along the forearm, so that the wrist keeps its volume. */
function poseForearm(
  skeleton: Skeleton,
  side: Side,
  arm: LimbSolution,
  hand: Quaternion,
): void {
  const twistDegrees =
    measurePronationDegrees(skeleton, side, arm, hand) -
    measurePronationDegrees(skeleton, side, arm, arm.lowerRotation);
  for (const [name, share] of [
    ['lowerarm01', 0.2],
    ['lowerarm02', 0.7],
  ] as const) {
    const twist = createAxisRotation(
      arm.lowerDirection,
      -RIGHTWARD_SIGN[side] * twistDegrees * share,
    );
    skeleton.setRotation(`${name}.${side}`, twist.multiply(arm.lowerRotation));
  }
  skeleton.setRotation(`wrist.${side}`, hand);
}

export function poseRacketArm(skeleton: Skeleton, pose: Pose): void {
  const limb = getArmLimb(skeleton, 'R');
  const {elbow, wrist} = computeArmOffsets(limb, pose, 'R');
  const arm = solveLimb(limb, wrist, elbow);
  poseShoulder(skeleton, 'R', arm);
  poseForearm(skeleton, 'R', arm, bendWrist(skeleton, arm, pose.wrist));
}

/** The racket arm must be posed first. */
export function poseFreeArm(
  skeleton: Skeleton,
  grip: Object3D,
  pose: Pose,
): void {
  const {throatHold} = pose.freeHand;
  const limb = getArmLimb(skeleton, 'L');
  const {elbow, wrist} = computeArmOffsets(limb, pose, 'L');
  const pole = elbow.projectOnPlane(wrist);
  const throat = grip.localToWorld(THROAT_WRIST_POSITION.clone());
  let arm = solveLimb(limb, wrist, pole);
  poseShoulder(skeleton, 'L', arm);
  // Reaching moves the shoulder, so the second pass corrects the first.
  for (let pass = 0; pass < 2; pass++) {
    const throatOffset = throat
      .clone()
      .sub(skeleton.getPosition('upperarm01.L'));
    arm = solveLimb(limb, wrist.clone().lerp(throatOffset, throatHold), pole);
    poseShoulder(skeleton, 'L', arm);
  }
  const {distal, palmar} = getHandAxes(skeleton, 'L');
  const relaxedHand = alignAxes(
    [distal, palmar],
    [arm.lowerDirection, arm.hinge],
  ).premultiply(createAxisRotation(arm.lowerDirection, 25));
  const holdingHand = grip
    .getWorldQuaternion(new Quaternion())
    .multiply(
      alignAxes(
        [distal, palmar],
        [THROAT_FINGER_DIRECTION, new Vector3(0, 0, -1)],
      ),
    );
  poseForearm(
    skeleton,
    'L',
    arm,
    relaxedHand.slerp(holdingHand, throatHold * 0.7),
  );
  flexFreeHand(skeleton, throatHold);
}
