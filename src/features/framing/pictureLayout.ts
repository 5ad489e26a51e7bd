import {clampValue, type Bounds, type Size} from 'features/analysis';

export interface Point {
  x: number;
  y: number;
}

/** The rectangle of the whole picture, in points from the viewport's top left corner. */
export interface PictureLayout extends Bounds {
  isMirrored: boolean;
}

/** Decides which part of the picture a viewport shows at one frame. */
export type Framing = (viewport: Size, frameIndex: number) => PictureLayout;

export function getCenter({x, y, width, height}: Bounds): Point {
  return {x: x + width / 2, y: y + height / 2};
}

/** Returns the smallest points-per-pixel scale at which the picture covers `viewport`. */
export function computeCoverScale(pictureSize: Size, viewport: Size): number {
  return Math.max(
    viewport.width / pictureSize.width,
    viewport.height / pictureSize.height,
  );
}

/** Returns the greatest points-per-pixel scale at which `bounds` fits into `viewport`. */
export function computeFitScale(
  bounds: Bounds,
  pictureSize: Size,
  viewport: Size,
): number {
  return Math.min(
    viewport.width / (bounds.width * pictureSize.width),
    viewport.height / (bounds.height * pictureSize.height),
  );
}

/** Moves `focus` (0 to 1) as close to the viewport's centre as the picture's edges allow. */
export function positionPicture(
  focus: Point,
  pointsPerPixel: number,
  pictureSize: Size,
  viewport: Size,
): PictureLayout {
  const width = pictureSize.width * pointsPerPixel;
  const height = pictureSize.height * pointsPerPixel;
  return {
    x: computeOffset(focus.x, width, viewport.width),
    y: computeOffset(focus.y, height, viewport.height),
    width,
    height,
    isMirrored: false,
  };
}

function computeOffset(
  focus: number,
  pictureLength: number,
  viewportLength: number,
): number {
  const freeLength = viewportLength - pictureLength;
  return freeLength >= 0
    ? freeLength / 2
    : clampValue(viewportLength / 2 - focus * pictureLength, freeLength, 0);
}

/** Flips `layout` about the viewport's vertical axis. */
export function mirrorLayout(
  layout: PictureLayout,
  viewport: Size,
): PictureLayout {
  return {
    ...layout,
    x: viewport.width - layout.x - layout.width,
    isMirrored: !layout.isMirrored,
  };
}

/** Maps a keypoint (0 to 1 over the unmirrored picture) to viewport points. */
export function projectKeypoint({x, y}: Point, layout: PictureLayout): Point {
  return {
    x: layout.x + (layout.isMirrored ? 1 - x : x) * layout.width,
    y: layout.y + y * layout.height,
  };
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}
