import {
  computeDistance,
  DEGREES_PER_RADIAN,
  interpolatePoint,
} from '../math/geometry';
import type {Point} from '../math/geometry';
import {getHipCenter, isVisible} from '../pose';
import type {ScaledSample} from './bodyScale';

const SWEET_SPOT_FRACTION = 0.7;
/** From the wrist to the tip of a padel racket. */
const RACKET_LENGTH_TORSOS = 0.88;
/** Where the recording guide puts the phone. */
const CAMERA_DISTANCE_METERS = 5;
const CONFIDENT_TIP_PROBABILITY = 0.5;

export function locateSweetSpot(wrist: Point, tip: Point): Point {
  return interpolatePoint(wrist, tip, SWEET_SPOT_FRACTION);
}

/** Around a guessed wrist, a weak peak is often the raised free hand. */
function getReliableTip({pose, tip}: ScaledSample): Point | null {
  const isReliable =
    tip &&
    (isVisible(pose.rightWrist) ||
      tip.probability >= CONFIDENT_TIP_PROBABILITY);
  return isReliable ? tip : null;
}

/** A racket nearer the lens than the body looks larger. */
function measureTorsoPixelsAtRacket({pose, scale}: ScaledSample): number {
  return scale.torso / (1 + pose.rightWrist.world.z / CAMERA_DISTANCE_METERS);
}

/** Returns the sweet spot's height above the hips, in torso lengths. */
export function measureRacketHeight(sample: ScaledSample): number | null {
  const {pose} = sample;
  const tip = getReliableTip(sample);
  if (!tip) {
    return null;
  }
  const heightPixels =
    getHipCenter(pose).y - locateSweetSpot(pose.rightWrist, tip).y;
  return heightPixels / measureTorsoPixelsAtRacket(sample);
}

/** Returns the shaft's tilt from its rise, which holds also when it points at the lens. */
export function measureRacketAngle(sample: ScaledSample): number | null {
  const {pose} = sample;
  const tip = getReliableTip(sample);
  if (!tip) {
    return null;
  }
  const lengthPixels = Math.max(
    RACKET_LENGTH_TORSOS * measureTorsoPixelsAtRacket(sample),
    computeDistance(pose.rightWrist, tip),
  );
  return (
    DEGREES_PER_RADIAN * Math.asin((pose.rightWrist.y - tip.y) / lengthPixels)
  );
}
