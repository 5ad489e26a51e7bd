import {buildEstimate, buildPose} from '../../../../dev/testing/syntheticPose';
import {removeSideSwaps} from './removeSideSwaps';

function listKeptTimes(yaws) {
  const observations = yaws.map((yawDegrees, index) =>
    buildEstimate(index * 40, buildPose({yawDegrees})),
  );
  return removeSideSwaps(observations).map(({timeMs}) => timeMs);
}

it('removes a frame in which the player faces the other way', () => {
  expect(listKeptTimes([30, 20, -170, 0, -10])).toEqual([0, 40, 120, 160]);
});

it('keeps a fast turn', () => {
  expect(listKeptTimes([80, 50, 20, -10, -40])).toEqual([0, 40, 80, 120, 160]);
});
