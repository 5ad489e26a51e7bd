import {interpolatePoint} from 'features/analysis/math/geometry';
import type {Point} from 'features/analysis/math/geometry';
import {interpolateValue} from 'features/analysis/math/statistics';
import {findNeighbors, listTimes} from 'features/analysis/math/timeSeries';
import type {Observation} from 'features/analysis/tracking/SwingObserver';
import type {ObservedSwing} from 'features/analysis/tracking/trackSwing';

import {
  buildEstimate,
  buildPose,
  PICTURE_SIZE,
  projectPoint,
} from './syntheticPose';
import type {PoseOptions} from './syntheticPose';

/** `wrist` and `tip` are metres from the hip centre, along the picture's axes. */
export interface Keyframe {
  timeMs: number;
  yawDegrees: number;
  wrist: Point;
  tip: Point;
}

type KeyframeRow = [
  timeMs: number,
  yawDegrees: number,
  wristX: number,
  wristY: number,
  tipX: number,
  tipY: number,
];

function createKeyframes(rows: KeyframeRow[]): Keyframe[] {
  return rows.map(([timeMs, yawDegrees, wristX, wristY, tipX, tipY]) => ({
    timeMs,
    yawDegrees,
    wrist: {x: wristX, y: wristY},
    tip: {x: tipX, y: tipY},
  }));
}

export const CONTACT_TIME_MS = 1500;

/** Filmed from 45°, as is `BANDEJA`. */
export const FOREHAND = createKeyframes([
  [0, -40, 0.15, -0.24, 0.35, -0.55],
  [600, -40, 0.15, -0.24, 0.35, -0.55],
  [1100, 40, -0.55, -0.25, -0.9, -0.45],
  [1440, 35, -0.6, -0.1, -1, -0.05],
  [CONTACT_TIME_MS, 0, -0.3, -0.05, -0.55, -0.05],
  [1640, -50, 0.5, -0.3, 0.9, -0.45],
  [2300, -60, 0.45, -0.4, 0.75, -0.7],
]);

export const BANDEJA = createKeyframes([
  [0, -40, 0.15, -0.24, 0.35, -0.55],
  [600, -40, 0.15, -0.24, 0.35, -0.55],
  [1100, 45, -0.35, -0.65, -0.25, -1.05],
  [1400, 40, -0.35, -0.65, -0.2, -1],
  [CONTACT_TIME_MS, 0, -0.6, -0.7, -0.95, -0.95],
  [1660, -50, 0.5, -0.45, 0.9, -0.55],
  [2300, -60, 0.45, -0.4, 0.75, -0.5],
]);

export function buildObservation(
  keyframes: Keyframe[],
  timeMs: number,
  options: PoseOptions = {},
): Observation {
  const {previous, next, fraction} = findNeighbors(keyframes, timeMs);
  const wrist = interpolatePoint(previous.wrist, next.wrist, fraction);
  const tip = interpolatePoint(previous.tip, next.tip, fraction);
  const pose = buildPose({
    yawDegrees: interpolateValue(
      previous.yawDegrees,
      next.yawDegrees,
      fraction,
    ),
    joints: {rightWrist: {...wrist, z: 0}},
    ...options,
  });
  const racket = {tips: [{...projectPoint(tip), probability: 0.9}], grips: []};
  return {...buildEstimate(timeMs, pose), racket};
}

/** Returns what the scan finds of a player who moves through `keyframes`. */
export function buildTrack(
  keyframes: Keyframe[],
  options: PoseOptions = {},
  intervalMs = 260,
): Observation[] {
  const range = {
    startMs: keyframes[0].timeMs,
    endMs: keyframes[keyframes.length - 1].timeMs,
  };
  return listTimes(range, intervalMs).map(timeMs =>
    buildObservation(keyframes, timeMs, options),
  );
}

/** Returns a swing tracked at 50 fps. */
export function buildObservedSwing(
  keyframes: Keyframe[],
  options: PoseOptions = {},
): ObservedSwing {
  const observations = buildTrack(keyframes, options, 20);
  return {
    track: buildTrack(keyframes, options),
    observations,
    frameTimes: observations.map(({timeMs}) => ({
      timeMs,
      originalTimeMs: timeMs,
    })),
    pictureSize: PICTURE_SIZE,
  };
}
