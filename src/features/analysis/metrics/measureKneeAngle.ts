import {
  computeAngleDegrees,
  computePictureAngleDegrees,
  DEGREES_PER_RADIAN,
} from '../math/geometry';
import {computeMean, interpolateValue} from '../math/statistics';
import {isVisible, measureYawDegrees} from '../pose';
import type {Landmark, Pose} from '../pose';

type Leg = [hip: Landmark, knee: Landmark, ankle: Landmark];

/** The share of a knee's bend that shows from the front, where the knees splay, and from the side. */
const FRONTAL_VISIBLE_SHARE = 0.33;
const PROFILE_VISIBLE_SHARE = 0.9;
/** Keeps widely splayed knees from reading as a squat. */
const MAX_HIDDEN_BEND_DEGREES = 42;
/** The pose model's own 3D angle is steady, but reads straight legs as 160°. */
const WORLD_ANGLE_WEIGHT = 0.25;

function measurePictureBend([hip, knee, ankle]: Leg): number {
  return 180 - computePictureAngleDegrees(hip, knee, ankle);
}

function measureWorldBend([hip, knee, ankle]: Leg): number {
  return 180 - computeAngleDegrees(hip.world, knee.world, ankle.world);
}

/** Returns the mean of the visible legs: their bend in the picture, plus the part that the view hides. */
export function measureKneeAngle(pose: Pose): number | null {
  const legs: Leg[] = [
    [pose.leftHip, pose.leftKnee, pose.leftAnkle],
    [pose.rightHip, pose.rightKnee, pose.rightAnkle],
  ];
  const visibleLegs = legs.filter(leg => leg.every(isVisible));
  if (visibleLegs.length === 0) {
    return null;
  }
  const hipYawRadians =
    measureYawDegrees(pose.leftHip, pose.rightHip) / DEGREES_PER_RADIAN;
  const visibleShare = Math.max(
    FRONTAL_VISIBLE_SHARE,
    PROFILE_VISIBLE_SHARE * Math.abs(Math.sin(hipYawRadians)),
  );
  const pictureBend = computeMean(visibleLegs.map(measurePictureBend));
  const fullBend = Math.min(
    pictureBend / visibleShare,
    Math.hypot(pictureBend, MAX_HIDDEN_BEND_DEGREES),
  );
  const worldBend = computeMean(visibleLegs.map(measureWorldBend));
  return 180 - interpolateValue(fullBend, worldBend, WORLD_ANGLE_WEIGHT);
}
