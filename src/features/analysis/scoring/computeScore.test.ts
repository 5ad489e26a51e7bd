import fc from 'fast-check';

import {STROKES} from 'features/strokes';

import {buildMeasurement} from '../../../../dev/testing/builders';
import {computeScore, computeSubScore, createMeasurement} from './computeScore';

const criterion = {targetMin: 120, targetMax: 160};

it.each([
  [120, 100],
  [160, 100],
  [110, 75],
  [180, 50],
  [200, 0],
  [10, 0],
])(
  'gives %d a sub-score of %d against 120 to 160',
  (value, expectedSubScore) => {
    expect(computeSubScore(value, criterion)).toBe(expectedSubScore);
  },
);

it.each([
  [139, 'too_low'],
  [141, 'too_high'],
])('gives %d the direction %s', (value, expectedDirection) => {
  expect(createMeasurement(criterion, value).direction).toBe(expectedDirection);
});

it('rescales the weights of the measured criteria', () => {
  const measurements = [
    buildMeasurement({weight: 0.6, subScore: 100}),
    buildMeasurement({weight: 0.2, subScore: 0}),
  ];

  expect(computeScore(measurements)).toBe(75);
});

it.each(Object.values(STROKES))(
  'scores any $id with an integer from 1 to 100',
  ({criteria}) => {
    const valueLists = fc.tuple(
      ...criteria.map(() => fc.double({noNaN: true})),
    );
    const property = fc.property(valueLists, values => {
      const score = computeScore(
        criteria.map((item, index) => createMeasurement(item, values[index])),
      );

      expect(Number.isInteger(score) && score >= 1 && score <= 100).toBe(true);
    });

    fc.assert(property, {seed: 1});
  },
);
