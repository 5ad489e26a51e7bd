import {AnalysisFailure} from '../AnalysisFailure';
import {computeMedian} from '../math/statistics';
import type {BearingRange} from '../metrics/estimateBearing';
import {isVisible, measureShoulderYawDegrees} from '../pose';
import type {Pose} from '../pose';

/** Seen from the front, even a long preparation keeps the median under 90°. */
const MAX_MEDIAN_YAW_DEGREES = 105;
/** Between the 60° that still scores well and a pure side view. */
const MAX_BEARING_DEGREES = 75;
const MIN_WHOLE_BODY_SHARE = 0.5;

export function checkNotFromBehind(samples: {pose: Pose}[]): void {
  const yawDegrees = computeMedian(
    samples.map(({pose}) => Math.abs(measureShoulderYawDegrees(pose))),
  );
  if (yawDegrees > MAX_MEDIAN_YAW_DEGREES) {
    throw new AnalysisFailure(
      'bad_angle',
      `median shoulder yaw is ${yawDegrees} degrees`,
    );
  }
}

export function checkNotFromSide({minDegrees}: BearingRange): void {
  if (minDegrees > MAX_BEARING_DEGREES) {
    throw new AnalysisFailure(
      'bad_angle',
      `camera bearing is at least ${minDegrees} degrees`,
    );
  }
}

/** Fails a close-up. Cropped feet cost only the knee criterion. */
export function checkWholeBody(samples: {pose: Pose}[]): void {
  const wholeCount = samples.filter(({pose}) =>
    [pose.leftKnee, pose.rightKnee].some(isVisible),
  ).length;
  if (wholeCount < MIN_WHOLE_BODY_SHARE * samples.length) {
    throw new AnalysisFailure(
      'no_person',
      `${wholeCount} of ${samples.length} frames show a knee`,
    );
  }
}
