import {computeDepthExtent, DEGREES_PER_RADIAN} from '../math/geometry';
import {measureShoulderYawDegrees, measureYawDegrees} from '../pose';
import type {ScaledSample} from './bodyScale';

/** On rendered strokes the shoulders narrow a little less than their turn implies. */
const WIDTH_YAW_GAIN = 1.08;
/** The pose model reads an open body in full, but a turned one as low as 0°. */
const SQUARE_BODY_YAW_DEGREES = -6;
const SIDE_TRANSITION_DEGREES = 5;

/**
 * Returns the degrees by which the shoulders are turned from the lens towards
 * the hitting side. The pose model's own yaw can be 50° short, so it gives only
 * the side; the size comes from the shoulders' foreshortening.
 */
export function measureShoulderTurn(
  {pose, scale}: ScaledSample,
  sideSign: number,
): number {
  const {leftShoulder, rightShoulder, leftHip, rightHip} = pose;
  const depthExtent = computeDepthExtent(
    leftShoulder,
    rightShoulder,
    scale.shoulderWidth,
  );
  const widthYaw =
    DEGREES_PER_RADIAN *
    Math.atan2(depthExtent, leftShoulder.x - rightShoulder.x);
  const bodyYaw =
    (sideSign *
      (measureShoulderYawDegrees(pose) +
        measureYawDegrees(leftHip, rightHip))) /
    2;
  const side = Math.tanh(
    (bodyYaw - SQUARE_BODY_YAW_DEGREES) / SIDE_TRANSITION_DEGREES,
  );
  return WIDTH_YAW_GAIN * side * widthYaw;
}
