import {
  getSideSign,
  STROKES,
  type Criterion,
  type Metric,
  type Phase,
  type StrokeId,
} from 'features/strokes';
import {MathUtils, type Vector3} from 'three';
import type {Joints, Rig} from '../rig/Rig';
import {listFrameTimes, samplePose, type Motion} from './motion';

const PREPARATION_INTERVAL_SECONDS = [-1, -0.1] as const;
const PREPARATION_SAMPLES_PER_SECOND = 50;
const FOLLOW_THROUGH_SECONDS = 0.3;
/** The contact point's position on the line from the wrist to the tip. */
const CONTACT_POINT_FRACTION = 0.7;

export interface TrueMeasurement extends Criterion {
  value: number;
}

export function sampleJoints(
  rig: Rig,
  motion: Motion,
  timeSeconds: number,
): Joints {
  rig.setPose(samplePose(motion, timeSeconds));
  return rig.getJoints();
}

function measureInteriorDegrees(
  start: Vector3,
  vertex: Vector3,
  end: Vector3,
): number {
  return MathUtils.radToDeg(
    start.clone().sub(vertex).angleTo(end.clone().sub(vertex)),
  );
}

function measureMetrics(
  joints: Joints,
  sideSign: number,
): Record<Metric, number> {
  const midHip = joints.leftHip.clone().lerp(joints.rightHip, 0.5);
  const midShoulder = joints.leftShoulder
    .clone()
    .lerp(joints.rightShoulder, 0.5);
  const shoulderLine = joints.leftShoulder.clone().sub(joints.rightShoulder);
  const racketDirection = joints.racketTip
    .clone()
    .sub(joints.rightWrist)
    .normalize();
  const contactPoint = joints.rightWrist
    .clone()
    .lerp(joints.racketTip, CONTACT_POINT_FRACTION);
  const leftKneeDegrees = measureInteriorDegrees(
    joints.leftHip,
    joints.leftKnee,
    joints.leftAnkle,
  );
  const rightKneeDegrees = measureInteriorDegrees(
    joints.rightHip,
    joints.rightKnee,
    joints.rightAnkle,
  );
  return {
    knee_angle: (leftKneeDegrees + rightKneeDegrees) / 2,
    elbow_angle: measureInteriorDegrees(
      joints.rightShoulder,
      joints.rightElbow,
      joints.rightWrist,
    ),
    torso_rotation:
      sideSign * MathUtils.radToDeg(Math.atan2(shoulderLine.z, shoulderLine.x)),
    racket_angle: MathUtils.radToDeg(Math.asin(racketDirection.y)),
    contact_height_ratio:
      (contactPoint.y - midHip.y) / midShoulder.distanceTo(midHip),
  };
}

/** Preparation is the moment when the racket tip is furthest from the net. */
export function findPhaseTimesSeconds(
  rig: Rig,
  motion: Motion,
): Record<Phase, number> {
  const times = listFrameTimes(
    PREPARATION_INTERVAL_SECONDS,
    PREPARATION_SAMPLES_PER_SECOND,
  );
  const tipDepths = times.map(
    time => sampleJoints(rig, motion, time).racketTip.z,
  );
  return {
    preparation: times[tipDepths.indexOf(Math.min(...tipDepths))],
    contact: 0,
    follow_through: FOLLOW_THROUGH_SECONDS,
  };
}

/** Measures a stroke's criteria on the exact 3D joints, independently of the app's pipeline. */
export function measureCriteria(
  rig: Rig,
  motion: Motion,
  strokeId: StrokeId,
): TrueMeasurement[] {
  const phaseTimesSeconds = findPhaseTimesSeconds(rig, motion);
  const {criteria, family} = STROKES[strokeId];
  return criteria.map(criterion => {
    const joints = sampleJoints(
      rig,
      motion,
      phaseTimesSeconds[criterion.phase],
    );
    return {
      ...criterion,
      value: measureMetrics(joints, getSideSign(family))[criterion.metric],
    };
  });
}
