import {
  computeDistance,
  computeLength,
  DEGREES_PER_RADIAN,
  subtractVectors,
} from '../math/geometry';
import {
  clampValue,
  computeMedian,
  computeQuantile,
  computeSum,
} from '../math/statistics';
import {createRangeAround, selectInRange} from '../math/timeSeries';
import {
  getHipCenter,
  getShoulderCenter,
  measureShoulderYawDegrees,
} from '../pose';
import type {Pose} from '../pose';
import type {SwingSample} from '../tracking/swing';
import type {JointName} from '../types';

type Bone = [JointName, JointName];

const SCALE_BONES: Bone[] = [
  ['leftShoulder', 'leftHip'],
  ['rightShoulder', 'rightHip'],
  ['leftHip', 'leftKnee'],
  ['rightHip', 'rightKnee'],
  ['leftKnee', 'leftAnkle'],
  ['rightKnee', 'rightAnkle'],
];
/** A player's distance from the lens changes little in this time. */
const SCALE_RADIUS_MS = 300;
/** A bone shows its full length when it lies across the view, as it does in part of each swing. */
const ARM_LENGTH_QUANTILE = 0.75;
const SHOULDER_WIDTH_QUANTILE = 0.9;
/** The pose model's upper arm and forearm, in torso lengths. */
const MIN_ARM_BONE_LENGTH = 0.42;
const MAX_ARM_BONE_LENGTH = 0.54;
/** Beyond 45° the pose model's yaw is too rough to undo foreshortening. */
const MIN_YAW_COSINE = Math.SQRT1_2;

/** Lengths in pixels that the body would show across the view, without foreshortening. */
export interface BodyScale {
  torso: number;
  shoulderWidth: number;
  upperArm: number;
  forearm: number;
}

export interface ScaledSample extends SwingSample {
  scale: BodyScale;
}

function measurePixelsPerMeter(pose: Pose): number {
  const pixelLengths = SCALE_BONES.map(([start, end]) =>
    computeDistance(pose[start], pose[end]),
  );
  const meterLengths = SCALE_BONES.map(([start, end]) =>
    computeDistance(pose[start].world, pose[end].world),
  );
  return computeSum(pixelLengths) / computeSum(meterLengths);
}

function measureTorsoLengths(samples: SwingSample[]): number[] {
  const torsoMeters = computeMedian(
    samples.map(({pose}) =>
      computeLength(
        subtractVectors(
          getShoulderCenter(pose).world,
          getHipCenter(pose).world,
        ),
      ),
    ),
  );
  const lengths = samples.map(({timeMs, pose}) => ({
    timeMs,
    pixels: torsoMeters * measurePixelsPerMeter(pose),
  }));
  return samples.map(({timeMs}) => {
    const nearby = selectInRange(
      lengths,
      createRangeAround(timeMs, SCALE_RADIUS_MS),
    );
    return computeMedian(nearby.map(({pixels}) => pixels));
  });
}

function measureFullShoulderWidth(pose: Pose): number {
  const cosine = Math.abs(
    Math.cos(measureShoulderYawDegrees(pose) / DEGREES_PER_RADIAN),
  );
  return (
    computeDistance(pose.leftShoulder, pose.rightShoulder) /
    Math.max(cosine, MIN_YAW_COSINE)
  );
}

/** Measures the player's own proportions over the swing, and scales them to each sample. */
export function addBodyScale(samples: SwingSample[]): ScaledSample[] {
  const torsoLengths = measureTorsoLengths(samples);

  function measureProportion(
    measureLength: (pose: Pose) => number,
    quantile: number,
  ): number {
    const proportions = samples.map(
      ({pose}, index) => measureLength(pose) / torsoLengths[index],
    );
    return computeQuantile(proportions, quantile);
  }

  function measureArmBone([start, end]: Bone): number {
    const length = measureProportion(
      pose => computeDistance(pose[start], pose[end]),
      ARM_LENGTH_QUANTILE,
    );
    return clampValue(length, MIN_ARM_BONE_LENGTH, MAX_ARM_BONE_LENGTH);
  }

  const shoulderWidth = measureProportion(
    measureFullShoulderWidth,
    SHOULDER_WIDTH_QUANTILE,
  );
  const upperArm = measureArmBone(['rightShoulder', 'rightElbow']);
  const forearm = measureArmBone(['rightElbow', 'rightWrist']);
  return torsoLengths.map((torso, index) => ({
    ...samples[index],
    scale: {
      torso,
      shoulderWidth: shoulderWidth * torso,
      upperArm: upperArm * torso,
      forearm: forearm * torso,
    },
  }));
}
