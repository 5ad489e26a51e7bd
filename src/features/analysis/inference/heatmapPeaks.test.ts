import {findHeatmapPeaks} from './heatmapPeaks';

function buildHeatmaps(cells) {
  const heatmaps = new Float32Array(1025 * 3);
  for (const {row, column, channel = 0, probability} of cells) {
    heatmaps[(row * 32 + column) * 3 + channel] = probability;
  }
  return heatmaps;
}

it('merges adjacent cells into one peak at their centroid', () => {
  const heatmaps = buildHeatmaps([
    {row: 7, column: 15, probability: 0.25},
    {row: 8, column: 16, probability: 0.25},
  ]);

  expect(findHeatmapPeaks(heatmaps, 0)).toEqual([
    {x: 0.5, y: 0.25, probability: 0.5},
  ]);
});

it('returns separate peaks, the highest first', () => {
  const heatmaps = buildHeatmaps([
    {row: 0, column: 0, probability: 0.25},
    {row: 31, column: 31, probability: 0.5},
  ]);

  expect(findHeatmapPeaks(heatmaps, 0)).toMatchObject([
    {probability: 0.5},
    {probability: 0.25},
  ]);
});

it('ignores the other channels', () => {
  const heatmaps = buildHeatmaps([
    {row: 7, column: 15, channel: 2, probability: 1},
  ]);

  expect(findHeatmapPeaks(heatmaps, 0)).toEqual([]);
});
