import {getSideSign} from 'features/strokes';
import type {Stroke} from 'features/strokes';

import {DEGREES_PER_RADIAN} from '../math/geometry';
import {computeMedian} from '../math/statistics';
import {measureShoulderYawDegrees} from '../pose';
import type {Pose} from '../pose';

/** More than the pose model's noise. */
const MIN_BACKWARD_METERS = 0.12;
/** A brisk backswing can be twice as fast in the picture as a short volley. */
const BACKWARD_WEIGHT = 0.4;

/** Roughly which way the forward swing goes, for use before it is found. */
export interface SwingDirection {
  /** The shoulder yaw of a chest that faces the net. */
  netYawDegrees: number;
  sideSign: number;
}

export function estimateSwingDirection(
  samples: {pose: Pose}[],
  stroke: Stroke,
): SwingDirection {
  const yaws = samples.map(({pose}) => measureShoulderYawDegrees(pose));
  return {
    netYawDegrees: computeMedian(yaws),
    sideSign: getSideSign(stroke.family),
  };
}

/** Returns how many metres further from the net the racket hand is than the hips. */
export function measureHandSetback(pose: Pose, netYawDegrees: number): number {
  const {x, z} = pose.rightWrist.world;
  const netYawRadians = netYawDegrees / DEGREES_PER_RADIAN;
  return x * Math.sin(netYawRadians) + z * Math.cos(netYawRadians);
}

/** Discounts a hand that moves away from the net or out to the hitting side, as in a backswing. */
export function getDirectionWeight(
  start: Pose,
  end: Pose,
  {netYawDegrees, sideSign}: SwingDirection,
): number {
  const retreatMeters =
    measureHandSetback(end, netYawDegrees) -
    measureHandSetback(start, netYawDegrees);
  const outwardMeters =
    sideSign * (start.rightWrist.world.x - end.rightWrist.world.x);
  return Math.max(retreatMeters, outwardMeters) >= MIN_BACKWARD_METERS
    ? BACKWARD_WEIGHT
    : 1;
}
