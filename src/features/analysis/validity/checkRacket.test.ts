import {buildScaledSample} from '../../../../dev/testing/syntheticPose';
import {checkRacketArm} from './checkRacket';

const readySample = buildScaledSample({}, {x: 0, y: -0.6});
const armOut = {joints: {rightWrist: {x: -0.7, y: -0.4, z: 0}}};

function buildSwing(armOutSample) {
  return {
    samples: [...Array(10).fill(readySample), ...Array(5).fill(armOutSample)],
    torsoPixels: 100,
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
