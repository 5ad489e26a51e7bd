import {computeWeightedMean, computeMedian} from '../math/statistics';
import {createRangeAround, selectInRange} from '../math/timeSeries';
import type {ScaledSample} from './bodyScale';

/** Returns null when the sample does not show what the metric needs. */
export type MeasureSample = (sample: ScaledSample) => number | null;

/** Reaches the frames on both sides at 24 fps. */
const INSTANT_RADIUS_MS = 45;
const POSITION_RADIUS_MS = 80;

function measureNearbySamples(
  samples: ScaledSample[],
  timeMs: number,
  radiusMs: number,
  measureSample: MeasureSample,
): {value: number; weight: number}[] {
  return selectInRange(samples, createRangeAround(timeMs, radiusMs)).flatMap(
    sample => {
      const value = measureSample(sample);
      const weight = radiusMs - Math.abs(sample.timeMs - timeMs);
      return value === null || weight === 0 ? [] : [{value, weight}];
    },
  );
}

/** For a moment of fast movement: the nearest frames, weighted by their nearness. */
export function measureInstant(
  samples: ScaledSample[],
  timeMs: number,
  measureSample: MeasureSample,
): number | null {
  const readings = measureNearbySamples(
    samples,
    timeMs,
    INSTANT_RADIUS_MS,
    measureSample,
  );
  return readings.length === 0
    ? null
    : computeWeightedMean(
        readings.map(({value}) => value),
        readings.map(({weight}) => weight),
      );
}

/** For a position that the player holds briefly: the median, which ignores a wrong frame. */
export function measurePosition(
  samples: ScaledSample[],
  timeMs: number,
  measureSample: MeasureSample,
): number | null {
  const readings = measureNearbySamples(
    samples,
    timeMs,
    POSITION_RADIUS_MS,
    measureSample,
  );
  return readings.length === 0
    ? null
    : computeMedian(readings.map(({value}) => value));
}
