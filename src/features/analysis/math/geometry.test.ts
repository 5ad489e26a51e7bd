import fc from 'fast-check';

import {computeAngleDegrees, wrapDegrees} from './geometry';

it('returns an angle from 0 to 180 for any three points, also coinciding ones', () => {
  const coordinate = fc.integer({min: -2, max: 2});
  const vector = fc.record({x: coordinate, y: coordinate, z: coordinate});
  const property = fc.property(vector, vector, vector, (start, vertex, end) => {
    const angleDegrees = computeAngleDegrees(start, vertex, end);

    expect(angleDegrees >= 0 && angleDegrees <= 180).toBe(true);
  });

  fc.assert(property, {seed: 1, numRuns: 1000});
});

it.each([
  [350, -10],
  [-190, 170],
  [45, 45],
])('wraps %d degrees to %d', (angleDegrees, expectedDegrees) => {
  expect(wrapDegrees(angleDegrees)).toBe(expectedDegrees);
});
