import type {FrameKeypoints, Keypoint, StrokeRating} from 'features/analysis';
import {PHASES} from 'features/strokes';

import {buildRating} from '../../../dev/testing/builders';
import {projectKeypoint} from './pictureLayout';
import {createSplitFraming} from './splitFraming';

const PANE = {width: 178, height: 371};

function halveKeypoint(keypoint: Keypoint) {
  return {...keypoint, x: keypoint.x / 2, y: keypoint.y / 2};
}

function halveFrame({timeMs, joints, racketTip}: FrameKeypoints) {
  const entries = Object.entries(joints).map(([name, joint]) => [
    name,
    halveKeypoint(joint),
  ]);
  return {
    timeMs,
    joints: Object.fromEntries(entries),
    racketTip: halveKeypoint(racketTip!),
  };
}

function measureShownHeight(rating: StrokeRating, otherRating: StrokeRating) {
  const {nose, leftAnkle} = rating.frames[15].joints;
  const layout = createSplitFraming(rating, otherRating)(PANE, 15);
  return (leftAnkle.y - nose.y) * layout.height;
}

const nearRating = buildRating();
const distantRating = buildRating({
  frames: nearRating.frames.map(halveFrame),
  pictureSize: {width: 720, height: 1280},
});

it('shows a near and a distant player equally tall', () => {
  expect(measureShownHeight(distantRating, nearRating)).toBeCloseTo(
    measureShownHeight(nearRating, distantRating),
  );
});

it.each(PHASES)('keeps the racket inside the pane at %s', phase => {
  const frameIndex = nearRating.keyFrameIndexes[phase];
  const layout = createSplitFraming(nearRating, distantRating)(
    PANE,
    frameIndex,
  );

  const {x} = projectKeypoint(nearRating.frames[frameIndex].racketTip!, layout);

  expect(x).toBeGreaterThan(0);
  expect(x).toBeLessThan(PANE.width);
});
