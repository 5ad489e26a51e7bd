import {buildUniformFrame} from '../../../../dev/testing/testFrames';
import {createPicture} from '../sampling/picture';
import {createUprightRegion} from '../sampling/region';
import {DuplicateDetector} from './DuplicateDetector';

function listOriginalTimes(lumaValues) {
  const detector = new DuplicateDetector(
    createUprightRegion({x: 180, y: 320}, 200),
  );
  return lumaValues.map((luma, index) => {
    const frame = {...buildUniformFrame([luma]), timeMs: index * 40};
    return detector.findOriginalTime(createPicture(frame, 0, false));
  });
}

it('maps a frame that differs only by noise to its original', () => {
  expect(listOriginalTimes([100, 150, 153, 200])).toEqual([0, 40, 40, 120]);
});

it('detects a slow change once it has added up', () => {
  expect(listOriginalTimes([100, 108, 116])).toEqual([0, 0, 80]);
});

it('does not take a long standstill for one repeated frame', () => {
  expect(listOriginalTimes([100, 100, 100, 100])).toEqual([0, 0, 0, 120]);
});
