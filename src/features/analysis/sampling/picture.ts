import type {RotationDegrees, YuvFrame} from 'services/clipDecoder';

import {
  composeTransforms,
  createRectangleTransform,
} from '../math/affineTransform';
import type {AffineTransform} from '../math/affineTransform';
import type {Point} from '../math/geometry';
import type {Size} from '../types';

/**
 * A frame as the pipeline sees it: upright and, for a left-hander, mirrored, so
 * that the racket arm is always the right one. Its coordinates are pixels.
 */
export interface Picture extends Size {
  frame: YuvFrame;
  pictureToFrame: AffineTransform;
}

export function createPicture(
  frame: YuvFrame,
  rotationDegrees: RotationDegrees,
  isMirrored: boolean,
): Picture {
  const isSideways = rotationDegrees % 180 !== 0;
  const width = isSideways ? frame.height : frame.width;
  const height = isSideways ? frame.width : frame.height;
  const uprightToFrame = createRotationTransform(frame, rotationDegrees);
  const mirroring = createRectangleTransform({x: width, y: 0}, -1, 1);
  const pictureToFrame = isMirrored
    ? composeTransforms(mirroring, uprightToFrame)
    : uprightToFrame;
  return {frame, width, height, pictureToFrame};
}

function createRotationTransform(
  {width, height}: YuvFrame,
  rotationDegrees: RotationDegrees,
): AffineTransform {
  switch (rotationDegrees) {
    case 0:
      return createRectangleTransform({x: 0, y: 0}, 1, 1);
    case 90:
      return {
        origin: {x: 0, y: height},
        xAxis: {x: 0, y: -1},
        yAxis: {x: 1, y: 0},
      };
    case 180:
      return createRectangleTransform({x: width, y: height}, -1, -1);
    case 270:
      return {
        origin: {x: width, y: 0},
        xAxis: {x: 0, y: 1},
        yAxis: {x: -1, y: 0},
      };
  }
}

export function isInsidePicture({width, height}: Size, {x, y}: Point): boolean {
  return x >= 0 && y >= 0 && x <= width && y <= height;
}
