import {buildPose} from '../../../../dev/testing/syntheticPose';
import {isVisible} from '../pose';
import {correctWrist} from './correctWrist';

const pose = buildPose({joints: {rightWrist: {x: 0, y: -1, z: 0}}});
const tip = {x: 400, y: 300};

function correctWithGrip(grip) {
  return correctWrist({pose, racket: {grips: [grip]}}, tip, 100).rightWrist;
}

it('moves a wrist that is far from the grip to just behind it', () => {
  expect(correctWithGrip({x: 400, y: 400, probability: 0.9})).toMatchObject({
    x: 400,
    y: 415,
  });
});

it('marks a moved wrist as not visible', () => {
  expect(isVisible(correctWithGrip({x: 400, y: 400, probability: 0.9}))).toBe(
    false,
  );
});

it.each([
  ['beside the wrist', {x: 485, y: 300, probability: 0.9}],
  ['doubtful', {x: 400, y: 400, probability: 0.2}],
])('keeps the wrist when the grip is %s', (_, grip) => {
  expect(correctWithGrip(grip)).toBe(pose.rightWrist);
});
