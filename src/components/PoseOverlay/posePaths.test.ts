import {buildFrame, buildRating} from '../../../dev/testing/builders';
import {computePosePaths} from './posePaths';

const LAYOUT = {x: 0, y: 0, width: 100, height: 100, isMirrored: false};

it.each([
  ['right', 'M30 51L15 50'],
  ['left', 'M66 52L15 50'],
] as const)(
  'starts the racket line at the %s wrist',
  (handedness, expectedPath) => {
    expect(computePosePaths(buildRating({handedness}), 0, LAYOUT).racket).toBe(
      expectedPath,
    );
  },
);

it('draws the body without a racket when the tip was not found', () => {
  const rating = buildRating({frames: [{...buildFrame(), racketTip: null}]});

  expect(computePosePaths(rating, 0, LAYOUT)).toMatchObject({
    bones: expect.stringContaining('M42 37L36 45L30 51'),
    racket: '',
    racketTip: '',
    trail: '',
  });
});

it('starts the trail at the racket tip of 100 ms earlier', () => {
  const frames = [0, 50, 100, 150].map(timeMs => ({
    ...buildFrame(),
    timeMs,
    racketTip: {x: timeMs / 250, y: 0.5, confidence: 1},
  }));

  expect(computePosePaths(buildRating({frames}), 3, LAYOUT).trail).toMatch(
    /^M20 50L/,
  );
});
