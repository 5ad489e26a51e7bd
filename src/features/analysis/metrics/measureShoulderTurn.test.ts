import {buildScaledSample} from '../../../../dev/testing/syntheticPose';
import {measureShoulderTurn} from './measureShoulderTurn';

it.each([
  ['turned for a forehand', 50, 1, 54],
  ['open after a forehand', -50, 1, -54],
  ['turned for a backhand', -50, -1, 54],
  ['turned past side-on', 100, 1, 108],
])(
  'measures shoulders that are %s',
  (_, yawDegrees, sideSign, expectedDegrees) => {
    expect(
      measureShoulderTurn(buildScaledSample({yawDegrees}), sideSign),
    ).toBeCloseTo(expectedDegrees);
  },
);
