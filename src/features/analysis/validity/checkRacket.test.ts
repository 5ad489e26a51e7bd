import {STROKES} from 'features/strokes';

import {buildScaledSample} from '../../../../dev/testing/syntheticPose';
import {checkOneHanded, checkRacketArm} from './checkRacket';

const readySample = buildScaledSample({}, {x: 0, y: -0.6});
const armOut = {joints: {rightWrist: {x: -0.7, y: -0.4, z: 0}}};

function buildSwing(swingSample) {
  return {
    samples: [...Array(10).fill(readySample), ...Array(5).fill(swingSample)],
    torsoPixels: 100,
    sweep: {timeMs: 0},
  };
}

it('fails when the racket is seen only while both hands hold it', () => {
  const swing = buildSwing(buildScaledSample(armOut));

  expect(() => checkRacketArm(swing)).toThrow(
    'mean tip probability with the hands apart is 0',
  );
});

it('passes when the racket stays with the selected hand', () => {
  const swing = buildSwing(buildScaledSample(armOut, {x: -1.1, y: -0.4}));

  expect(() => checkRacketArm(swing)).not.toThrow();
});

it('fails a forehand in which the hands never part', () => {
  expect(() =>
    checkOneHanded(buildSwing(readySample), STROKES.forehand),
  ).toThrow('both hands stay on the racket');
});

it('passes a two-handed backhand', () => {
  expect(() =>
    checkOneHanded(buildSwing(readySample), STROKES.backhand),
  ).not.toThrow();
});
