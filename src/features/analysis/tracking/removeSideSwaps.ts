import {wrapDegrees} from '../math/geometry';
import {createRangeAround, selectInRange} from '../math/timeSeries';
import {measureShoulderYawDegrees} from '../pose';
import type {Observation} from './SwingObserver';

const NEIGHBOR_RADIUS_MS = 140;
/** No trunk turns this far within `NEIGHBOR_RADIUS_MS`. */
const MAX_TURN_DEGREES = 90;

/** Removes the frames in which the pose model has exchanged the player's left and right. */
export function removeSideSwaps(observations: Observation[]): Observation[] {
  const yaws = observations.map(({timeMs, pose}) => ({
    timeMs,
    degrees: measureShoulderYawDegrees(pose),
  }));
  return observations.filter(({timeMs}, index) => {
    const neighbors = selectInRange(
      yaws,
      createRangeAround(timeMs, NEIGHBOR_RADIUS_MS),
    );
    const opposedNeighbors = neighbors.filter(
      ({degrees}) =>
        Math.abs(wrapDegrees(degrees - yaws[index].degrees)) > MAX_TURN_DEGREES,
    );
    return opposedNeighbors.length < neighbors.length / 2;
  });
}
