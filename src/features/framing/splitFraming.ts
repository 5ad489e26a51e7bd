import {
  computeMedian,
  computeSum,
  type JointName,
  type Size,
  type StrokeRating,
} from 'features/analysis';
import {getAnchorIndexes, interpolateAnchors} from 'features/playback';
import {PHASES} from 'features/strokes';

import {
  computeFitScale,
  getCenter,
  positionPicture,
  type Framing,
} from './pictureLayout';
import {computeCropBounds} from './playerFraming';

const TRUNK_AND_LEG_BONES: [JointName, JointName][] = [
  ['leftShoulder', 'leftHip'],
  ['leftHip', 'leftKnee'],
  ['leftKnee', 'leftAnkle'],
  ['rightShoulder', 'rightHip'],
  ['rightHip', 'rightKnee'],
  ['rightKnee', 'rightAnkle'],
];

/**
 * Frames `rating` for one of two equal panes, so that its player appears as tall
 * as the player of `otherRating`. A pane is too narrow for the whole swing, so
 * the picture pans from key frame to key frame.
 */
export function createSplitFraming(
  rating: StrokeRating,
  otherRating: StrokeRating,
): Framing {
  const {frames, pictureSize} = rating;
  const anchorIndexes = getAnchorIndexes(rating);
  const centers = anchorIndexes.map(index =>
    getCenter(computeCropBounds([frames[index]], pictureSize)),
  );
  const xValues = centers.map(({x}) => x);
  const {y} = getCenter(computeCropBounds(frames, pictureSize));
  const sizeRatio = measureBodyPixels(otherRating) / measureBodyPixels(rating);

  return (viewport, frameIndex) => {
    const scale = Math.min(
      computeKeyFrameScale(rating, viewport),
      computeKeyFrameScale(otherRating, viewport) * sizeRatio,
    );
    const x = interpolateAnchors(frameIndex, anchorIndexes, xValues);
    return positionPicture({x, y}, scale, pictureSize, viewport);
  };
}

/** Returns the greatest points-per-pixel scale at which each key frame fits. */
function computeKeyFrameScale(rating: StrokeRating, viewport: Size): number {
  const {frames, keyFrameIndexes, pictureSize} = rating;
  const scales = PHASES.map(phase => {
    const frame = frames[keyFrameIndexes[phase]];
    const bounds = computeCropBounds([frame], pictureSize);
    return computeFitScale(bounds, pictureSize, viewport);
  });
  return Math.min(...scales);
}

/** Returns a body size that does not change when the player crouches. */
function measureBodyPixels({frames, pictureSize}: StrokeRating): number {
  const lengths = frames.map(({joints}) =>
    computeSum(
      TRUNK_AND_LEG_BONES.map(([start, end]) =>
        Math.hypot(
          (joints[end].x - joints[start].x) * pictureSize.width,
          (joints[end].y - joints[start].y) * pictureSize.height,
        ),
      ),
    ),
  );
  return computeMedian(lengths);
}
