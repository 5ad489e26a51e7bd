import {clampValue} from './math/statistics';
import type {Bounds, FrameKeypoints, StrokeRating} from './types';

/** Leaves room for the crown, the shoes and the racket's rim. */
const POSTER_MARGIN_FACTOR = 1.3;

/** Returns the tight box around body and racket over `frames`, inside the picture. */
export function computePlayerBounds(frames: FrameKeypoints[]): Bounds {
  const keypoints = frames.flatMap(({joints, racketTip}) =>
    Object.values(joints).concat(racketTip ?? []),
  );
  const xValues = keypoints.map(({x}) => clampValue(x, 0, 1));
  const yValues = keypoints.map(({y}) => clampValue(y, 0, 1));
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {
    x,
    y,
    width: Math.max(...xValues) - x,
    height: Math.max(...yValues) - y,
  };
}

/** Returns a square around the player at contact, narrowed where the picture is smaller. */
export function computePosterBounds(rating: StrokeRating): Bounds {
  const {frames, keyFrameIndexes, pictureSize} = rating;
  const player = computePlayerBounds([frames[keyFrameIndexes.contact]]);
  const sidePixels =
    POSTER_MARGIN_FACTOR *
    Math.max(
      player.width * pictureSize.width,
      player.height * pictureSize.height,
    );
  const width = Math.min(1, sidePixels / pictureSize.width);
  const height = Math.min(1, sidePixels / pictureSize.height);
  return {
    x: clampValue(player.x + (player.width - width) / 2, 0, 1 - width),
    y: clampValue(player.y + (player.height - height) / 2, 0, 1 - height),
    width,
    height,
  };
}
