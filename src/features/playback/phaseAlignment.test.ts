import {buildRating} from '../../../dev/testing/builders';
import {alignPlayback, findNearestPhase} from './phaseAlignment';

const source = buildRating({
  keyFrameIndexes: {preparation: 4, contact: 10, follow_through: 20},
});
const target = buildRating({
  keyFrameIndexes: {preparation: 7, contact: 15, follow_through: 23},
});

it.each([
  [0, 0],
  [4, 7],
  [7, 11],
  [10, 15],
  [20, 23],
  [30, 30],
])(
  'aligns paused source frame %d with target frame %d',
  (frameIndex, expectedIndex) => {
    expect(alignPlayback({frameIndex, rate: 0}, source, target)).toEqual({
      frameIndex: expectedIndex,
      rate: 0,
    });
  },
);

it.each([
  [0, 7],
  [30, 23],
])(
  'aligns a key frame at clip end %d with key frame %d',
  (frameIndex, expectedIndex) => {
    const trimmedSource = buildRating({
      keyFrameIndexes: {preparation: 0, contact: 10, follow_through: 30},
    });

    expect(
      alignPlayback({frameIndex, rate: 0}, trimmedSource, target).frameIndex,
    ).toBe(expectedIndex);
  },
);

it('scales the rate so that both swings reach contact together', () => {
  expect(alignPlayback({frameIndex: 0, rate: 0.25}, source, target).rate).toBe(
    0.25 * (15 / 10),
  );
});

it('keeps the rate when playback starts at contact', () => {
  expect(alignPlayback({frameIndex: 10, rate: 0.25}, source, target).rate).toBe(
    0.25,
  );
});

it.each([
  [0, 'preparation'],
  [8, 'contact'],
  [16, 'follow_through'],
])('assigns frame %d to the phase %s', (frameIndex, expectedPhase) => {
  expect(findNearestPhase(source, frameIndex)).toBe(expectedPhase);
});
