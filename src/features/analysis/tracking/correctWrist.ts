import {computeDistance, interpolatePoint} from '../math/geometry';
import type {Point} from '../math/geometry';
import type {Pose} from '../pose';
import type {Observation} from './SwingObserver';

const MIN_GRIP_PROBABILITY = 0.5;
/** Two hand lengths. */
const MAX_WRIST_TO_GRIP_TORSOS = 0.4;
/** The wrist lies just behind the grip, on the line from the grip to the tip. */
const WRIST_FRACTION = -0.15;

/**
 * The pose model often lays a hidden racket arm over the free arm. When the
 * racket's grip is clearly elsewhere, this moves the wrist there and marks the
 * arm as not visible, so that no elbow angle is read from it.
 */
export function correctWrist(
  {pose, racket}: Observation,
  tip: Point | null,
  torsoPixels: number,
): Pose {
  const grip = racket.grips.find(
    ({probability}) => probability >= MIN_GRIP_PROBABILITY,
  );
  if (
    !tip ||
    !grip ||
    computeDistance(grip, pose.rightWrist) <=
      MAX_WRIST_TO_GRIP_TORSOS * torsoPixels
  ) {
    return pose;
  }
  const position = interpolatePoint(grip, tip, WRIST_FRACTION);
  return {
    ...pose,
    rightWrist: {
      ...pose.rightWrist,
      ...position,
      visibility: MIN_GRIP_PROBABILITY,
    },
  };
}
