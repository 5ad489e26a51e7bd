import {buildScaledSample} from '../../../../dev/testing/syntheticPose';
import {measureRacketAngle, measureRacketHeight} from './measureRacket';

function buildSample(tip, wristDepthMeters = 0) {
  return buildScaledSample(
    {joints: {rightWrist: {x: 0, y: -0.5, z: wristDepthMeters}}},
    tip,
  );
}

it('gives a level racket at the shoulders a height of 1', () => {
  expect(measureRacketHeight(buildSample({x: -0.44, y: -0.5}))).toBeCloseTo(1);
});

it('corrects the height of a racket that is 0.5 m nearer the lens', () => {
  expect(
    measureRacketHeight(buildSample({x: -0.44, y: -0.5}, -0.5)),
  ).toBeCloseTo(0.9);
});

it.each([
  ['is level', {x: -0.44, y: -0.5}, 0],
  ['hangs down', {x: 0, y: 0}, -90],
  ['looks upright but points at the lens', {x: 0, y: -0.72}, 30],
  ['is longer than a padel racket', {x: -0.5, y: -1}, 45],
])('measures the tilt of a racket that %s', (_, tip, expectedDegrees) => {
  expect(measureRacketAngle(buildSample(tip))).toBeCloseTo(expectedDegrees);
});

it('does not measure a doubtful tip beside a hidden wrist', () => {
  const sample = buildScaledSample({hiddenJoints: ['rightWrist']});

  expect(
    measureRacketHeight({...sample, tip: {x: 500, y: 200, probability: 0.4}}),
  ).toBeNull();
});
