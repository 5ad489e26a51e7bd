import {findMinBy} from './statistics';

export interface Timestamped {
  timeMs: number;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function createRangeAround(timeMs: number, radiusMs: number): TimeRange {
  return {startMs: timeMs - radiusMs, endMs: timeMs + radiusMs};
}

export function shiftRange(range: TimeRange, offsetMs: number): TimeRange {
  return {startMs: range.startMs + offsetMs, endMs: range.endMs + offsetMs};
}

export function selectInRange<Sample extends Timestamped>(
  samples: Sample[],
  {startMs, endMs}: TimeRange,
): Sample[] {
  return samples.filter(({timeMs}) => timeMs >= startMs && timeMs <= endMs);
}

/** `samples` must not be empty. */
export function findNearestSample<Sample extends Timestamped>(
  samples: Sample[],
  timeMs: number,
): Sample {
  return findMinBy(samples, sample => Math.abs(sample.timeMs - timeMs));
}

export interface Neighbors<Sample> {
  previous: Sample;
  next: Sample;
  /** 0 at `previous`, 1 at `next`. */
  fraction: number;
}

/**
 * Returns the samples on both sides of `timeMs`; the same one twice at its own
 * time and beyond either end. `samples` must be in time order and not empty.
 */
export function findNeighbors<Sample extends Timestamped>(
  samples: Sample[],
  timeMs: number,
): Neighbors<Sample> {
  const nextIndex = samples.findIndex(sample => sample.timeMs >= timeMs);
  const next = samples[nextIndex] ?? samples[samples.length - 1];
  if (nextIndex <= 0 || next.timeMs === timeMs) {
    return {previous: next, next, fraction: 0};
  }
  const previous = samples[nextIndex - 1];
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return {previous, next, fraction};
}

export function listTimes(
  {startMs, endMs}: TimeRange,
  stepMs: number,
): number[] {
  const length = Math.floor((endMs - startMs) / stepMs) + 1;
  return Array.from({length}, (_, index) => startMs + index * stepMs);
}
