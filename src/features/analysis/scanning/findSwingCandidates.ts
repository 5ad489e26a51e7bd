import type {PoseEstimate} from '../inference/estimatePose';
import {computeDistance, subtractPoints, wrapDegrees} from '../math/geometry';
import {computeMedian} from '../math/statistics';
import {createRangeAround, selectInRange} from '../math/timeSeries';
import {
  getHipCenter,
  measureShoulderYawDegrees,
  measureTorsoPixels,
} from '../pose';
import type {Pose} from '../pose';
import type {PersonTrack} from './PeopleTracker';

const BODY_SCALE_RADIUS_MS = 1000;
/** A quarter turn of the shoulders counts like one torso length of wrist travel. */
const TURN_DEGREES_PER_TORSO = 90;
/** A hand that moves less, in torso lengths, is not swinging. */
const MIN_ACTIVITY = 0.35;
/** Two swings of one player are at least this far apart. */
const MIN_SEPARATION_MS = 1300;

/** A moment at which someone's racket arm moves fast. */
export interface SwingCandidate {
  track: PersonTrack;
  timeMs: number;
  torsoPixels: number;
  activity: number;
}

function measureWristTravelPixels(start: Pose, end: Pose): number {
  return computeDistance(
    subtractPoints(start.rightWrist, getHipCenter(start)),
    subtractPoints(end.rightWrist, getHipCenter(end)),
  );
}

function createCandidate(
  track: PersonTrack,
  start: PoseEstimate,
  end: PoseEstimate,
): SwingCandidate {
  const timeMs = (start.timeMs + end.timeMs) / 2;
  const nearby = selectInRange(
    track,
    createRangeAround(end.timeMs, BODY_SCALE_RADIUS_MS),
  );
  const torsoPixels = computeMedian(
    nearby.map(({pose}) => measureTorsoPixels(pose)),
  );
  const turnDegrees = wrapDegrees(
    measureShoulderYawDegrees(end.pose) - measureShoulderYawDegrees(start.pose),
  );
  const activity =
    measureWristTravelPixels(start.pose, end.pose) / torsoPixels +
    Math.min(1, Math.abs(turnDegrees) / TURN_DEGREES_PER_TORSO);
  return {track, timeMs, torsoPixels, activity};
}

/** Returns the separate swing candidates of all people, the most active first. */
export function findSwingCandidates(tracks: PersonTrack[]): SwingCandidate[] {
  const steps = tracks
    .flatMap(track =>
      track
        .slice(1)
        .map((end, index) => createCandidate(track, track[index], end)),
    )
    .filter(({activity}) => activity >= MIN_ACTIVITY)
    .sort((first, second) => second.activity - first.activity);

  const candidates: SwingCandidate[] = [];
  for (const step of steps) {
    const isSameSwing = candidates.some(
      ({track, timeMs}) =>
        track === step.track &&
        Math.abs(timeMs - step.timeMs) < MIN_SEPARATION_MS,
    );
    if (!isSameSwing) {
      candidates.push(step);
    }
  }
  return candidates;
}
