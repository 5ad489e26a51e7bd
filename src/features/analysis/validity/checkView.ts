import {AnalysisFailure} from '../AnalysisFailure';
import {computeMedian, computeQuantile} from '../math/statistics';
import type {BearingRange} from '../metrics/estimateBearing';
import {measureShoulderYawDegrees, measureTorsoPixels} from '../pose';
import type {Pose} from '../pose';
import type {Size} from '../types';

/** Seen from the front, even a long preparation keeps the median under 90°. */
const MAX_MEDIAN_YAW_DEGREES = 105;
/** Between the 60° that still scores well and a pure side view. */
const MAX_BEARING_DEGREES = 75;
/** A narrower picture cannot hold a swing. */
const MIN_SHORT_SIDE_TORSOS = 2.8;
/** A player about 15 m from a phone. */
const MAX_SHORT_SIDE_TORSOS = 22;
/** Leaning and stepping in change a torso's length in the picture by far less. */
const MAX_TORSO_LENGTH_RATIO = 2;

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

export function checkPlayerSize(
  torsoPixels: number,
  {width, height}: Size,
): void {
  const shortSideTorsos = Math.min(width, height) / torsoPixels;
  if (
    shortSideTorsos < MIN_SHORT_SIDE_TORSOS ||
    shortSideTorsos > MAX_SHORT_SIDE_TORSOS
  ) {
    throw new AnalysisFailure(
      'no_person',
      `the picture's short side spans ${shortSideTorsos} torso lengths`,
    );
  }
}

/** Fails a track that has slid from one figure to another. */
export function checkSteadyScale(samples: {pose: Pose}[]): void {
  const lengths = samples.map(({pose}) => measureTorsoPixels(pose));
  const ratio = computeQuantile(lengths, 0.9) / computeQuantile(lengths, 0.1);
  if (ratio > MAX_TORSO_LENGTH_RATIO) {
    throw new AnalysisFailure(
      'no_person',
      `the torso's length changes by a factor of ${ratio}`,
    );
  }
}
