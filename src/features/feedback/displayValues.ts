import {findMinBy, type Measurement} from 'features/analysis';

import {compareWithTarget} from './measurements';

/** Heights above the hips in torso lengths, in ascending order. */
const BODY_LEVELS = [
  {name: 'shin', ratio: -1.25},
  {name: 'knee', ratio: -0.85},
  {name: 'thigh', ratio: -0.4},
  {name: 'hip', ratio: 0},
  {name: 'waist', ratio: 0.25},
  {name: 'ribs', ratio: 0.5},
  {name: 'chest', ratio: 0.7},
  {name: 'shoulder', ratio: 1},
  {name: 'chin', ratio: 1.2},
  {name: 'eyes', ratio: 1.4},
  {name: 'crown', ratio: 1.6},
  {name: 'justOverhead', ratio: 1.85},
  {name: 'overhead', ratio: 2.15},
  {name: 'highOverhead', ratio: 2.5},
  {name: 'fullReach', ratio: 2.9},
  {name: 'beyondReach', ratio: 3.6},
] as const;

type BodyLevel = (typeof BODY_LEVELS)[number]['name'];

/**
 * Returns the body level nearest to `ratio` on the same side of the target
 * range, so that a fault never reads like its own target.
 */
export function findBodyLevel(
  ratio: number,
  measurement: Measurement,
): BodyLevel {
  const side = compareWithTarget(ratio, measurement);
  const levelsOnSide = BODY_LEVELS.filter(
    level => compareWithTarget(level.ratio, measurement) === side,
  );
  const candidates = levelsOnSide.length > 0 ? levelsOnSide : [...BODY_LEVELS];
  return findMinBy(candidates, level => Math.abs(level.ratio - ratio)).name;
}

/** Rounds to whole degrees, but never from outside the target range into it. */
export function roundDegrees(measurement: Measurement): number {
  const {value} = measurement;
  const roundedValue = Math.round(value);
  return compareWithTarget(roundedValue, measurement) === 0
    ? roundedValue + compareWithTarget(value, measurement)
    : roundedValue;
}
