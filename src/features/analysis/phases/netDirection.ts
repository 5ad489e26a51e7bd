import {DEGREES_PER_RADIAN} from '../math/geometry';
import {computeMedian} from '../math/statistics';
import {measureShoulderYawDegrees} from '../pose';
import type {Pose} from '../pose';

/** More than the pose model's depth noise. */
const MIN_RETREAT_METERS = 0.12;
/** A brisk backswing can be twice as fast in the picture as a short volley. */
const RETREAT_WEIGHT = 0.4;

/** Returns how far the racket hand is behind the hips. A chest facing the net has `netYawDegrees`. */
export function measureHandSetback(pose: Pose, netYawDegrees: number): number {
  const {x, z} = pose.rightWrist.world;
  const netYawRadians = netYawDegrees / DEGREES_PER_RADIAN;
  return x * Math.sin(netYawRadians) + z * Math.cos(netYawRadians);
}

/** A rough direction to the net, for use before the swing is known. */
export function estimateNetYaw(samples: {pose: Pose}[]): number {
  return computeMedian(
    samples.map(({pose}) => measureShoulderYawDegrees(pose)),
  );
}

/** Discounts a hand that moves away from the net, as in a backswing or a recovery. */
export function getDirectionWeight(
  start: Pose,
  end: Pose,
  netYawDegrees: number,
): number {
  const retreatMeters =
    measureHandSetback(end, netYawDegrees) -
    measureHandSetback(start, netYawDegrees);
  return retreatMeters >= MIN_RETREAT_METERS ? RETREAT_WEIGHT : 1;
}
