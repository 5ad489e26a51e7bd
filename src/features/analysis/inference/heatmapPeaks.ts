import type {Point} from '../math/geometry';
import {findMaxIndex} from '../math/statistics';

const GRID_SIDE = 32;
/** The cells in row-major order, then one bin for "no racket". */
const BIN_COUNT = GRID_SIDE * GRID_SIDE + 1;
const PEAK_RADIUS_CELLS = 2;
const MAX_PEAK_COUNT = 4;
const MIN_PEAK_PROBABILITY = 0.02;

export interface Peak extends Point {
  probability: number;
}

/** Returns the peaks of one of the racket model's interleaved heatmaps, in the unit square. */
export function findHeatmapPeaks(
  heatmaps: Float32Array,
  channel: number,
): Peak[] {
  const channelCount = heatmaps.length / BIN_COUNT;
  const cells = Array.from(
    {length: GRID_SIDE * GRID_SIDE},
    (_, cellIndex) => heatmaps[cellIndex * channelCount + channel],
  );
  const peaks: Peak[] = [];
  while (peaks.length < MAX_PEAK_COUNT) {
    const peak = removeHighestPeak(cells);
    if (peak.probability < MIN_PEAK_PROBABILITY) {
      break;
    }
    peaks.push(peak);
  }
  return peaks;
}

/** Returns the centroid and the sum of the cells around the maximum, and zeroes them. */
function removeHighestPeak(cells: number[]): Peak {
  const maxIndex = findMaxIndex(cells);
  let probability = 0;
  let columnSum = 0;
  let rowSum = 0;
  for (const row of listNeighborIndexes(Math.floor(maxIndex / GRID_SIDE))) {
    for (const column of listNeighborIndexes(maxIndex % GRID_SIDE)) {
      const weight = cells[row * GRID_SIDE + column];
      cells[row * GRID_SIDE + column] = 0;
      probability += weight;
      columnSum += weight * (column + 0.5);
      rowSum += weight * (row + 0.5);
    }
  }
  const scale = 1 / (probability * GRID_SIDE);
  return {x: columnSum * scale, y: rowSum * scale, probability};
}

function listNeighborIndexes(centerIndex: number): number[] {
  return Array.from(
    {length: 2 * PEAK_RADIUS_CELLS + 1},
    (_, offset) => centerIndex - PEAK_RADIUS_CELLS + offset,
  ).filter(index => index >= 0 && index < GRID_SIDE);
}
