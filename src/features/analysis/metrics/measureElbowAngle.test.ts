import {buildScaledSample} from '../../../../dev/testing/syntheticPose';
import {measureElbowAngle, measureFoldedElbowAngle} from './measureElbowAngle';

it.each([
  ['hangs straight', {x: -0.18, y: 0.02, z: 0}, 180],
  ['points sideways', {x: -0.44, y: -0.24, z: 0}, 90],
  ['points at the lens', {x: -0.18, y: -0.24, z: -0.26}, 90],
  [
    'looks straight but is foreshortened by half',
    {x: -0.18, y: -0.11, z: -0.225},
    120,
  ],
])('measures a forearm that %s', (_, rightWrist, expectedDegrees) => {
  expect(
    measureElbowAngle(buildScaledSample({joints: {rightWrist}})),
  ).toBeCloseTo(expectedDegrees);
});

it('returns null for a hidden arm', () => {
  expect(
    measureElbowAngle(buildScaledSample({hiddenJoints: ['rightElbow']})),
  ).toBeNull();
});

it.each([
  ['in the picture plane', {x: -0.08, y: -0.34, z: 0.2}, expect.closeTo(45)],
  ['not at all when it is seen end-on', {x: -0.16, y: -0.34, z: 0.2}, null],
])('measures a folded arm %s', (_, rightWrist, expectedDegrees) => {
  expect(
    measureFoldedElbowAngle(buildScaledSample({joints: {rightWrist}})),
  ).toEqual(expectedDegrees);
});
