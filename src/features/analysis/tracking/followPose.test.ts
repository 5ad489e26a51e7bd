import {buildEstimate, buildPose} from '../../../../dev/testing/syntheticPose';
import {estimatePose} from '../inference/estimatePose';
import {followPose} from './followPose';

jest.mock('../inference/estimatePose');

const frontView = buildEstimate(0, buildPose());
const backView = buildEstimate(0, buildPose({yawDegrees: -150}));
const smallerFigure = buildEstimate(0, buildPose({sizeFactor: 0.5}));

function followEstimates(estimates) {
  jest
    .mocked(estimatePose)
    .mockReset()
    .mockImplementation(async () => estimates.shift());
  return followPose(jest.fn(), {}, frontView.region);
}

it('runs one inference when the player faces the lens', async () => {
  await followEstimates([frontView]);

  expect(estimatePose).toHaveBeenCalledTimes(1);
});

it('replaces a back view with the front view from a wider crop', async () => {
  expect(await followEstimates([backView, frontView])).toBe(frontView);
});

it('does not move to another figure', async () => {
  expect(await followEstimates([smallerFigure, smallerFigure])).toBeNull();
});
