import {createUprightRegion} from '../sampling/region';
import {isContinuousStep} from './bodyRegions';

const region = createUprightRegion({x: 500, y: 500}, 400);

it.each([
  ['a step aside', {center: {x: 600, y: 500}}, true],
  ['a jump to another person', {center: {x: 750, y: 500}}, false],
  ['a jump in scale', {side: 200}, false],
  ['an upside-down body', {rotationRadians: Math.PI}, false],
])('judges the continuity of %s', (_, change, expected) => {
  expect(isContinuousStep(region, {...region, ...change})).toBe(expected);
});
