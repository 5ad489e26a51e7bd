import type {StrokeFamily} from 'features/strokes';

import {computeDistance} from '../math/geometry';
import {findMaxBy} from '../math/statistics';
import {listTimes} from '../math/timeSeries';
import {interpolatePath} from './racketPath';
import type {PathPoint} from './racketPath';

export function detectContact(path: PathPoint[]): {
  timeMs: number;
  family: StrokeFamily;
} {
  const at = (timeMs: number) => interpolatePath(path, timeMs);
  const times = listTimes(
    {startMs: path[0].timeMs, endMs: path[path.length - 1].timeMs},
    10,
  );
  const sweepMs = findMaxBy(times, t =>
    computeDistance(at(t - 80), at(t + 80)),
  );
  const before = listTimes({startMs: sweepMs - 200, endMs: sweepMs + 80}, 5);
  const highMs = findMaxBy(before, t => -at(t).y - 0.6 * at(t).x);
  if (-at(highMs).y > 1.6) {
    return {timeMs: highMs, family: 'overhead'};
  }
  return {
    timeMs: sweepMs - 30,
    family:
      at(sweepMs + 80).x > at(sweepMs - 80).x
        ? 'forehand_side'
        : 'backhand_side',
  };
}
