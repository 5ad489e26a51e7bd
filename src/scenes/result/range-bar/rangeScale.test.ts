import {buildMeasurement} from '../../../../dev/testing/builders';
import {computeRangePositions} from './rangeScale';

it.each([
  [120, {value: 0.5, targetStart: 0.25, targetEnd: 0.75}],
  [60, {value: 0.1, targetStart: 0.5, targetEnd: 0.9}],
  [260, {value: 0.9, targetStart: 0.1, targetEnd: 0.3}],
])('positions %d and a target of 100 to 140 at %j', (value, expected) => {
  const measurement = buildMeasurement({value, targetMin: 100, targetMax: 140});

  expect(computeRangePositions(measurement)).toEqual({
    value: expect.closeTo(expected.value),
    targetStart: expect.closeTo(expected.targetStart),
    targetEnd: expect.closeTo(expected.targetEnd),
  });
});
