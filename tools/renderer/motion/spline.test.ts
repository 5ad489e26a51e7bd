import assert from 'node:assert/strict';
import {it} from 'node:test';
import {evaluateSpline} from './spline';

function buildKnots(values: number[]) {
  return values.map((value, time) => ({time, value}));
}

it('passes through every knot', () => {
  const knots = buildKnots([3, 10, 4]);

  assert.deepEqual(
    [0, 1, 2].map(time => evaluateSpline(knots, time)),
    [3, 10, 4],
  );
});

it('is constant before the first knot and after the last', () => {
  const knots = buildKnots([3, 10]);

  assert.deepEqual(
    [-5, 5].map(time => evaluateSpline(knots, time)),
    [3, 10],
  );
});

it('does not overshoot between two equal knots', () => {
  assert.equal(evaluateSpline(buildKnots([0, 10, 10, 0]), 1.5), 10);
});

it('is faster at a middle knot than its mean speed of 10', () => {
  const speed = (evaluateSpline(buildKnots([0, 10, 20]), 1.001) - 10) / 0.001;

  assert.equal(Math.round(speed), 15);
});
