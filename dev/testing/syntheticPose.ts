import type {JointName} from 'features/analysis';
import type {PoseEstimate} from 'features/analysis/inference/estimatePose';
import {DEGREES_PER_RADIAN} from 'features/analysis/math/geometry';
import type {Point, Vector3} from 'features/analysis/math/geometry';
import type {ScaledSample} from 'features/analysis/metrics/bodyScale';
import {
  getHipCenter,
  mapJoints,
  measureTorsoPixels,
} from 'features/analysis/pose';
import type {Pose} from 'features/analysis/pose';
import {createUprightRegion} from 'features/analysis/sampling/region';

export const PICTURE_SIZE = {width: 1000, height: 1000};
const PIXELS_PER_METER = 200;
const LEG_BONE_METERS = 0.42;
const BODY_SCALE = {torso: 100, shoulderWidth: 72, upperArm: 52, forearm: 52};

export interface PoseOptions {
  /** 0 faces the lens; at 90 the right shoulder points away from it. */
  yawDegrees?: number;
  kneeDegrees?: number;
  /** Metres from the hip centre, along the picture's axes. */
  joints?: Partial<Record<JointName, Vector3>>;
  hiddenJoints?: JointName[];
  sizeFactor?: number;
}

/** Returns a joint's metres out from the body's centre line, down from the hips, and forwards. */
function locateInBody(name: JointName, kneeDegrees: number): number[] {
  const halfBendRadians = (180 - kneeDegrees) / 2 / DEGREES_PER_RADIAN;
  const boneHeight = LEG_BONE_METERS * Math.cos(halfBendRadians);
  const positions: Record<string, number[]> = {
    nose: [0, -0.7, 0.1],
    Eye: [0.03, -0.73, 0.08],
    Ear: [0.07, -0.71, 0],
    Shoulder: [0.18, -0.5, 0],
    Elbow: [0.18, -0.24, 0],
    Wrist: [0.05, -0.24, 0.22],
    Hip: [0.1, 0, 0],
    Knee: [0.1, boneHeight, LEG_BONE_METERS * Math.sin(halfBendRadians)],
    Ankle: [0.1, 2 * boneHeight, 0],
  };
  return positions[name.replace(/left|right/, '')];
}

/** Projects without perspective, with the hip centre in the middle of the picture. */
export function projectPoint({x, y}: Point, sizeFactor = 1): Point {
  return {
    x: PICTURE_SIZE.width / 2 + x * PIXELS_PER_METER * sizeFactor,
    y: PICTURE_SIZE.height / 2 + y * PIXELS_PER_METER * sizeFactor,
  };
}

/** A stick figure with a torso of 100 pixels, by default in the ready stance. */
export function buildPose(options: PoseOptions = {}): Pose {
  const {yawDegrees = 0, kneeDegrees = 140} = options;
  const cosine = Math.cos(yawDegrees / DEGREES_PER_RADIAN);
  const sine = Math.sin(yawDegrees / DEGREES_PER_RADIAN);
  return mapJoints(name => {
    const [outward, y, forward] = locateInBody(name, kneeDegrees);
    const leftward = name.startsWith('right') ? -outward : outward;
    const world = options.joints?.[name] ?? {
      x: leftward * cosine - forward * sine,
      y,
      z: -leftward * sine - forward * cosine,
    };
    const point = projectPoint(world, options.sizeFactor);
    const visibility = options.hiddenJoints?.includes(name) ? 0 : 1;
    return {...point, world, visibility};
  });
}

export function buildEstimate(timeMs: number, pose: Pose): PoseEstimate {
  const region = createUprightRegion(
    getHipCenter(pose),
    4.5 * measureTorsoPixels(pose),
  );
  return {timeMs, pose, region};
}

/** `tip` is in metres from the hip centre. */
export function buildScaledSample(
  options: PoseOptions,
  tip?: Point,
): ScaledSample {
  return {
    timeMs: 0,
    pose: buildPose(options),
    tip: tip ? {...projectPoint(tip), probability: 1} : null,
    scale: BODY_SCALE,
  };
}
