import type {Stroke} from 'features/strokes';

import {computeDistance, subtractPoints, wrapDegrees} from '../math/geometry';
import {computeMedian} from '../math/statistics';
import {createRangeAround, selectInRange} from '../math/timeSeries';
import {
  estimateSwingDirection,
  getDirectionWeight,
} from '../phases/swingDirection';
import {
  getHipCenter,
  measureShoulderYawDegrees,
  measureTorsoPixels,
} from '../pose';
import type {PersonTrack} from './PeopleTracker';

const BODY_SCALE_RADIUS_MS = 1000;
/** A quarter turn of the shoulders counts like one torso length of wrist travel. */
const TURN_DEGREES_PER_TORSO = 90;
/** In torso lengths per scan step. A hand that moves less is not swinging. */
const MIN_ACTIVITY = 0.35;
/** The scan can split a swing over two steps, so that its backswing looks larger. */
const MIN_RELATIVE_ACTIVITY = 0.65;
const MIN_SEPARATION_MS = 400;
const MAX_MOVEMENT_COUNT = 3;

/** The racket arm's movement between two scanned frames. */
export interface Movement {
  timeMs: number;
  activity: number;
  /** `activity`, discounted when it looks like a backswing. */
  forwardActivity: number;
  torsoPixels: number;
}

/** A person whose racket arm moves fast. */
export interface SwingCandidate {
  track: PersonTrack;
  /** The movements that may be a forward swing, the largest first; never empty. */
  movements: Movement[];
}

function listMovements(track: PersonTrack, stroke: Stroke): Movement[] {
  const direction = estimateSwingDirection(track, stroke);
  return track.slice(1).map((end, index) => {
    const start = track[index];
    const nearby = selectInRange(
      track,
      createRangeAround(end.timeMs, BODY_SCALE_RADIUS_MS),
    );
    const torsoPixels = computeMedian(
      nearby.map(({pose}) => measureTorsoPixels(pose)),
    );
    const travelPixels = computeDistance(
      subtractPoints(start.pose.rightWrist, getHipCenter(start.pose)),
      subtractPoints(end.pose.rightWrist, getHipCenter(end.pose)),
    );
    const turnDegrees = wrapDegrees(
      measureShoulderYawDegrees(end.pose) -
        measureShoulderYawDegrees(start.pose),
    );
    const activity =
      travelPixels / torsoPixels +
      Math.min(1, Math.abs(turnDegrees) / TURN_DEGREES_PER_TORSO);
    const forwardActivity =
      activity * getDirectionWeight(start.pose, end.pose, direction);
    return {
      timeMs: (start.timeMs + end.timeMs) / 2,
      activity,
      forwardActivity,
      torsoPixels,
    };
  });
}

function selectLargestMovements(
  track: PersonTrack,
  stroke: Stroke,
): Movement[] {
  const movements = listMovements(track, stroke)
    .filter(({activity}) => activity >= MIN_ACTIVITY)
    .sort((first, second) => second.activity - first.activity);
  const minActivity =
    MIN_RELATIVE_ACTIVITY *
    Math.max(...movements.map(({forwardActivity}) => forwardActivity));
  const selectedMovements: Movement[] = [];
  for (const movement of movements) {
    const isSeparate = selectedMovements.every(
      ({timeMs}) => Math.abs(timeMs - movement.timeMs) >= MIN_SEPARATION_MS,
    );
    if (isSeparate && movement.activity >= minActivity) {
      selectedMovements.push(movement);
    }
  }
  return selectedMovements.slice(0, MAX_MOVEMENT_COUNT);
}

/** Returns the people who may be swinging, the most active first. */
export function findSwingCandidates(
  tracks: PersonTrack[],
  stroke: Stroke,
): SwingCandidate[] {
  return tracks
    .map(track => ({track, movements: selectLargestMovements(track, stroke)}))
    .filter(({movements}) => movements.length > 0)
    .sort(
      (first, second) =>
        second.movements[0].activity - first.movements[0].activity,
    );
}
