import {
  computePlayerBounds,
  computePosterBounds,
  type Bounds,
  type FrameKeypoints,
  type Size,
  type StrokeRating,
} from 'features/analysis';

import {
  computeCoverScale,
  computeFitScale,
  getCenter,
  positionPicture,
  type Framing,
  type PictureLayout,
} from './pictureLayout';

/** Fraction of the longer side. Keypoints stop at the eyes and the ankles. */
const MARGIN_FRACTION = 0.12;

/** Zooming in by up to this factor removes only margin, never a keypoint. */
const MAX_COVER_ZOOM = 1.15;

/** Returns the box around body and racket over `frames`, with a margin. */
export function computeCropBounds(
  frames: FrameKeypoints[],
  pictureSize: Size,
  marginFraction = MARGIN_FRACTION,
): Bounds {
  const {x, y, width, height} = computePlayerBounds(frames);
  const marginPixels =
    marginFraction *
    Math.max(width * pictureSize.width, height * pictureSize.height);
  const marginX = marginPixels / pictureSize.width;
  const marginY = marginPixels / pictureSize.height;
  return {
    x: x - marginX,
    y: y - marginY,
    width: width + 2 * marginX,
    height: height + 2 * marginY,
  };
}

/**
 * Shows `bounds` as large as possible. Bars appear only where covering the
 * viewport would cut off the player.
 */
export function createFixedFraming(bounds: Bounds, pictureSize: Size): Framing {
  return viewport => {
    const fitScale = computeFitScale(bounds, pictureSize, viewport);
    const coverScale = computeCoverScale(pictureSize, viewport);
    const scale =
      coverScale <= fitScale * MAX_COVER_ZOOM
        ? Math.max(fitScale, coverScale)
        : fitScale;
    return positionPicture(getCenter(bounds), scale, pictureSize, viewport);
  };
}

/** Returns the layout of the whole picture when its poster covers `viewport`. */
export function computePosterLayout(
  rating: StrokeRating,
  viewport: Size,
): PictureLayout {
  const {pictureSize} = rating;
  const posterBounds = computePosterBounds(rating);
  const posterSize = {
    width: posterBounds.width * pictureSize.width,
    height: posterBounds.height * pictureSize.height,
  };
  return positionPicture(
    getCenter(posterBounds),
    computeCoverScale(posterSize, viewport),
    pictureSize,
    viewport,
  );
}
