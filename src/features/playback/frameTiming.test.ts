import {buildFrame} from '../../../dev/testing/builders';
import {findFrameIndex, sliceFrames} from './frameTiming';

const frames = [1000, 1017, 1050, 1067].map(timeMs => ({
  ...buildFrame(),
  timeMs,
}));

it.each([
  [900, 0],
  [1016, 0],
  [1017, 1],
  [1049, 1],
  [1050, 2],
  [5000, 3],
])(
  'finds at %d ms of a variable frame rate the frame index %d',
  (timeMs, expectedIndex) => {
    expect(findFrameIndex(frames, timeMs)).toBe(expectedIndex);
  },
);

it('includes both ends in a slice', () => {
  expect(sliceFrames(frames, 1017, 1050)).toEqual([frames[1], frames[2]]);
});
