import type {Measurement} from 'features/analysis';

/** The fraction of the bar that stays empty at each end. */
const END_MARGIN = 0.1;

/** Positions on the bar, from 0 to 1. */
interface RangePositions {
  value: number;
  targetStart: number;
  targetEnd: number;
}

export function computeRangePositions({
  value,
  targetMin,
  targetMax,
}: Measurement): RangePositions {
  const min = Math.min(value, targetMin);
  const max = Math.max(value, targetMax);
  // The target takes at most half of the bar, so that a small miss looks small.
  const span = Math.max(
    (max - min) / (1 - 2 * END_MARGIN),
    2 * (targetMax - targetMin),
  );
  const getPosition = (input: number): number =>
    0.5 + (input - (min + max) / 2) / span;
  return {
    value: getPosition(value),
    targetStart: getPosition(targetMin),
    targetEnd: getPosition(targetMax),
  };
}
