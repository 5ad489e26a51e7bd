import type {PoseEstimate} from '../inference/estimatePose';
import {computeDistance} from '../math/geometry';
import {clampValue, interpolateValue} from '../math/statistics';
import {selectInRange, shiftRange} from '../math/timeSeries';
import type {TimeRange} from '../math/timeSeries';
import {
  getShoulderCenter,
  measureShoulderYawDegrees,
  measureTorsoPixels,
} from '../pose';
import type {Pose} from '../pose';
import type {PersonTrack} from '../scanning/PeopleTracker';

/** Both are relative to the sweep. */
const APPROACH_RANGE = {startMs: -2600, endMs: -600};
const RECOVERY_RANGE = {startMs: 0, endMs: 1200};

/** What the pose model reads for a rendered ready stance that faces the lens. */
const YAW_BIAS_DEGREES = 5;
const MAX_READY_HAND_GAP_TORSOS = 0.6;
const MAX_READY_YAW_STEP_DEGREES = 10;
/** A stance that reads less may be a player who waits half turned. */
const MIN_READY_BEARING_DEGREES = 25;

/** Without a ready stance, the phone is taken to be between just off the front and the guide's limit. */
const MIN_ASSUMED_BEARING_DEGREES = -25;
const MAX_ASSUMED_BEARING_DEGREES = 60;
/** A player may stay this far side-on until the clip ends. */
const RECOVERY_MARGIN_DEGREES = 15;
const LIKELIEST_BEARING_FRACTION = 0.2;

/** The angle from the player's line to the net round to the phone: 0 in front, 90 on the hitting side. */
export interface BearingRange {
  minDegrees: number;
  maxDegrees: number;
}

function hasHandsReady(pose: Pose): boolean {
  const handGap = computeDistance(pose.leftWrist, pose.rightWrist);
  return (
    handGap < MAX_READY_HAND_GAP_TORSOS * measureTorsoPixels(pose) &&
    pose.rightWrist.y > getShoulderCenter(pose).y
  );
}

/**
 * A player in the ready stance faces the net, which gives the bearing. Without
 * one it is only bounded: a player is turned sideways before the swing, and has
 * opened up after it.
 */
export function estimateBearing(
  track: PersonTrack,
  sweepMs: number,
  sideSign: number,
): BearingRange {
  const measureBearing = ({pose}: PoseEstimate): number =>
    -sideSign * (measureShoulderYawDegrees(pose) - YAW_BIAS_DEGREES);
  const selectEstimates = (range: TimeRange): PersonTrack =>
    selectInRange(track, shiftRange(range, sweepMs));

  const approach = selectEstimates(APPROACH_RANGE);
  const readyBearings = approach.slice(1).flatMap((estimate, index) => {
    const pair = [approach[index], estimate];
    const [first, second] = pair.map(measureBearing);
    const isStill = Math.abs(second - first) <= MAX_READY_YAW_STEP_DEGREES;
    return isStill && pair.every(({pose}) => hasHandsReady(pose))
      ? [(first + second) / 2]
      : [];
  });
  const readyBearing = Math.max(...readyBearings);
  if (readyBearing >= MIN_READY_BEARING_DEGREES) {
    return {minDegrees: readyBearing, maxDegrees: readyBearing};
  }

  const minDegrees = Math.max(
    MIN_ASSUMED_BEARING_DEGREES,
    ...approach.map(measureBearing),
  );
  const recoveryBearing = Math.max(
    ...selectEstimates(RECOVERY_RANGE).map(measureBearing),
  );
  const maxDegrees = clampValue(
    recoveryBearing + RECOVERY_MARGIN_DEGREES,
    0,
    MAX_ASSUMED_BEARING_DEGREES,
  );
  return {minDegrees, maxDegrees: Math.max(minDegrees, maxDegrees)};
}

/** Nearer the lower bound, because most players turn on past the net in the follow-through. */
export function getLikeliestBearing(range: BearingRange): number {
  return interpolateValue(
    range.minDegrees,
    range.maxDegrees,
    LIKELIEST_BEARING_FRACTION,
  );
}
