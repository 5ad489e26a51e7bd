import type {RgbaImage} from 'services/imageEncoder';

import {AnalysisFailure} from './AnalysisFailure';
import {createRectangleTransform} from './math/affineTransform';
import {computePosterBounds} from './playerBounds';
import type {PictureReader} from './sampling/PictureReader';
import {sampleTensor} from './sampling/sampleTensor';
import {createTensor} from './sampling/tensor';
import type {StrokeRating} from './types';

const POSTER_SIDE_PIXELS = 352;
/** Keeps a rounded seek time from passing the frame. */
const SEEK_MARGIN_MS = 1;

/** Returns the contact frame inside `computePosterBounds(rating)`, unmirrored. */
export async function samplePoster(
  reader: PictureReader,
  rating: StrokeRating,
): Promise<RgbaImage> {
  const {timeMs} = rating.frames[rating.keyFrameIndexes.contact];
  const picture = await reader.readPictureAt(timeMs - SEEK_MARGIN_MS);
  if (!picture) {
    throw new AnalysisFailure('unreadable', `no frame at timeMs ${timeMs}`);
  }
  const bounds = computePosterBounds(rating);
  const x = bounds.x * picture.width;
  const y = bounds.y * picture.height;
  const width = bounds.width * picture.width;
  const height = bounds.height * picture.height;
  const crop =
    rating.handedness === 'left'
      ? createRectangleTransform({x: picture.width - x, y}, -width, height)
      : createRectangleTransform({x, y}, width, height);

  const scale = POSTER_SIDE_PIXELS / Math.max(width, height);
  const size = {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
  const tensor = createTensor(size, [0, 255]);
  sampleTensor(picture, crop, tensor);
  return {...size, pixels: addOpaqueAlpha(tensor.values)};
}

function addOpaqueAlpha(rgb: Float32Array): RgbaImage['pixels'] {
  const pixelCount = rgb.length / 3;
  const rgba = new Uint8ClampedArray(pixelCount * 4).fill(255);
  for (let index = 0; index < pixelCount; index++) {
    rgba[index * 4] = rgb[index * 3];
    rgba[index * 4 + 1] = rgb[index * 3 + 1];
    rgba[index * 4 + 2] = rgb[index * 3 + 2];
  }
  return rgba;
}
