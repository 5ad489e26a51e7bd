import {
  computeDistance,
  DEGREES_PER_RADIAN,
  interpolatePoint,
  interpolateVector,
  subtractVectors,
} from './math/geometry';
import type {Point, Vector3} from './math/geometry';
import {computeMean, interpolateValue} from './math/statistics';
import {JOINT_NAMES} from './types';
import type {JointName} from './types';

/** Below this, the pose model has guessed the joint's position. */
const MIN_VISIBILITY = 0.7;

/** `x` and `y` are pixels of a `Picture`. */
export interface Landmark extends Point {
  /** Metres from the hip centre, along the picture's axes. */
  world: Vector3;
  /** Probability that the joint is in the picture and not occluded. */
  visibility: number;
}

/** The racket arm is always the right one; see `Picture`. */
export type Pose = Record<JointName, Landmark>;

export function mapJoints<Value>(
  getValue: (name: JointName) => Value,
): Record<JointName, Value> {
  const values = {} as Record<JointName, Value>;
  for (const name of JOINT_NAMES) {
    values[name] = getValue(name);
  }
  return values;
}

export function getOppositeJoint(name: JointName): JointName {
  return name.replace(/^(left|right)/, side =>
    side === 'left' ? 'right' : 'left',
  ) as JointName;
}

function interpolateLandmark(
  start: Landmark,
  end: Landmark,
  fraction: number,
): Landmark {
  const {x, y} = interpolatePoint(start, end, fraction);
  return {
    x,
    y,
    world: interpolateVector(start.world, end.world, fraction),
    visibility: interpolateValue(start.visibility, end.visibility, fraction),
  };
}

export function interpolatePose(
  start: Pose,
  end: Pose,
  fraction: number,
): Pose {
  return mapJoints(name =>
    interpolateLandmark(start[name], end[name], fraction),
  );
}

export function getHipCenter(pose: Pose): Landmark {
  return interpolateLandmark(pose.leftHip, pose.rightHip, 0.5);
}

export function getShoulderCenter(pose: Pose): Landmark {
  return interpolateLandmark(pose.leftShoulder, pose.rightShoulder, 0.5);
}

export function measureTorsoPixels(pose: Pose): number {
  return computeDistance(getHipCenter(pose), getShoulderCenter(pose));
}

export function computeMeanVisibility(pose: Pose): number {
  return computeMean(JOINT_NAMES.map(name => pose[name].visibility));
}

export function isVisible(landmark: Landmark): boolean {
  return landmark.visibility >= MIN_VISIBILITY;
}

/** Returns 0 when the body faces the lens, and 90 when its right side points away from it. */
export function measureYawDegrees(left: Landmark, right: Landmark): number {
  const {x, z} = subtractVectors(left.world, right.world);
  return DEGREES_PER_RADIAN * Math.atan2(-z, x);
}

export function measureShoulderYawDegrees(pose: Pose): number {
  return measureYawDegrees(pose.leftShoulder, pose.rightShoulder);
}

/** False in a close-up. Cropped feet alone cost only the knee criterion. */
export function showsWholeBody(pose: Pose): boolean {
  return [pose.leftKnee, pose.rightKnee].some(isVisible);
}
