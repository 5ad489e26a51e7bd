import {Line3, Vector3} from 'three';
import type {Joints} from '../rig/Rig';

interface Capsule {
  name: string;
  axis: Line3;
  radiusMeters: number;
}

function createCapsule(
  name: string,
  start: Vector3,
  end: Vector3,
  radiusMeters: number,
): Capsule {
  return {name, axis: new Line3(start, end), radiusMeters};
}

/** Returns the pairs of body parts, approximated as capsules, that intersect. */
export function listIntersections(joints: Joints): string[] {
  const midHip = joints.leftHip.clone().lerp(joints.rightHip, 0.5);
  const midShoulder = joints.leftShoulder
    .clone()
    .lerp(joints.rightShoulder, 0.5);
  const midEye = joints.leftEye.clone().lerp(joints.rightEye, 0.5);
  const crown = joints.head.clone().add(new Vector3(0, 0.07, 0));
  const body = [
    createCapsule('trunk', midHip, midShoulder, 0.12),
    createCapsule('head', crown, joints.head.clone().lerp(midEye, 0.4), 0.095),
    createCapsule('left thigh', joints.leftHip, joints.leftKnee, 0.08),
    createCapsule('right thigh', joints.rightHip, joints.rightKnee, 0.08),
  ];
  const limbs = [
    createCapsule('racket', joints.racketHead, joints.racketHead, 0.12),
    createCapsule('right forearm', joints.rightElbow, joints.rightWrist, 0.03),
    createCapsule('left forearm', joints.leftElbow, joints.leftWrist, 0.03),
  ];
  return limbs.flatMap((limb, index) =>
    [...body, ...limbs.slice(index + 1)]
      .filter(
        other =>
          Math.sqrt(limb.axis.distanceSqToLine3(other.axis)) <
          limb.radiusMeters + other.radiusMeters,
      )
      .map(other => `${limb.name} and ${other.name}`),
  );
}
