import type {CriticalMark, StrokeRating} from '../types';
import {locateMetric} from './locateMetric';

const CRITICAL_SUB_SCORE = 60;

type MarkSource = Pick<
  StrokeRating,
  'measurements' | 'frames' | 'keyFrameIndexes' | 'handedness'
>;

/** Marks each criterion under `CRITICAL_SUB_SCORE` on the key frame of its phase. */
export function createCriticalMarks(source: MarkSource): CriticalMark[] {
  const {measurements, frames, keyFrameIndexes, handedness} = source;
  return measurements
    .filter(({subScore}) => subScore < CRITICAL_SUB_SCORE)
    .map(({id, phase, metric}) => {
      const frameIndex = keyFrameIndexes[phase];
      const {x, y} = locateMetric(frames[frameIndex], metric, handedness);
      return {criterionId: id, frameIndex, x, y};
    });
}
