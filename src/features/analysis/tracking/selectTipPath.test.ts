import {selectTipPath} from './selectTipPath';

const TORSO_PIXELS = 100;

function buildPeak(x, probability) {
  return {x, y: 0, probability};
}

function selectPositions(peaksPerFrame) {
  return selectTipPath(peaksPerFrame, TORSO_PIXELS).map(tip => tip?.x);
}

it('prefers a weaker peak on the path to a stronger one far from it', () => {
  const peaks = [
    [buildPeak(0, 0.9)],
    [buildPeak(200, 0.5), buildPeak(10, 0.3)],
    [buildPeak(20, 0.9)],
  ];

  expect(selectPositions(peaks)).toEqual([0, 10, 20]);
});

it('leaves a frame without a tip when its only peak is a detour', () => {
  const peaks = [
    [buildPeak(0, 0.9)],
    [buildPeak(250, 0.3)],
    [buildPeak(20, 0.9)],
  ];

  expect(selectPositions(peaks)).toEqual([0, undefined, 20]);
});

it('follows a fast swing', () => {
  const peaks = [
    [buildPeak(0, 0.5)],
    [buildPeak(150, 0.5)],
    [buildPeak(300, 0.5)],
  ];

  expect(selectPositions(peaks)).toEqual([0, 150, 300]);
});
