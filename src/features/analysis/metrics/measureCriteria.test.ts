import {addBearing} from './measureCriteria';

const criterion = {targetMin: 60, targetMax: 110};
const uncertainBearing = {minDegrees: 0, maxDegrees: 60};

it('adds a known bearing', () => {
  expect(addBearing(90, {minDegrees: 45, maxDegrees: 45}, criterion)).toBe(135);
});

it('reports no fault that some possible bearing would clear', () => {
  expect(addBearing(100, uncertainBearing, criterion)).toBe(100);
});

it('reports a fault that holds for every possible bearing', () => {
  expect(addBearing(-30, uncertainBearing, criterion)).toBe(30);
});

it('does not put an uncertain value on an edge, where it would be fine-tuned', () => {
  expect(addBearing(45, uncertainBearing, criterion)).toBe(85);
});
