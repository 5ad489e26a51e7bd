/* eslint no-bitwise: ["error", {"int32Hint": true, "allow": [">>"]}] -- Hermes does not inline Math.floor. */
import type {YuvFrame} from 'services/clipDecoder';

import {
  composeTransforms,
  createRectangleTransform,
} from '../math/affineTransform';
import type {AffineTransform} from '../math/affineTransform';
import {createColorConversion} from './colorConversion';
import type {Picture} from './picture';
import type {Tensor} from './tensor';
import {toneMapTensor} from './toneMapping';

/** With a longer step, the nearest pixel is off by at most a fifth of a tensor pixel. */
const MAX_BILINEAR_STEP_PIXELS = 2.5;

/**
 * Fills `tensor` with SDR RGB from the part of `picture` on to which `crop` maps
 * the unit square. Whatever lies outside the picture is black.
 */
export function sampleTensor(
  picture: Picture,
  crop: AffineTransform,
  tensor: Tensor,
): void {
  const {frame, pictureToFrame} = picture;
  const indexToUnitSquare = createRectangleTransform(
    {x: 0.5 / tensor.width, y: 0.5 / tensor.height},
    1 / tensor.width,
    1 / tensor.height,
  );
  const indexToFrame = [indexToUnitSquare, crop, pictureToFrame].reduce(
    composeTransforms,
  );
  resampleFrame(frame, indexToFrame, tensor);
  if (frame.transfer !== 'sdr') {
    toneMapTensor(tensor, frame.transfer);
  }
}

/**
 * This is the pipeline's hot loop and Hermes has no JIT, so the loop reads only
 * local variables, calls nothing, and interpolates only luma.
 */
function resampleFrame(
  frame: YuvFrame,
  {origin, xAxis: {x: stepX, y: stepY}, yAxis}: AffineTransform,
  {values, width, height, blackValue: black, whiteValue: white}: Tensor,
): void {
  const {blackLevel, lumaGain, redFromV, greenFromU, greenFromV, blueFromU} =
    createColorConversion(frame, white - black);
  const {pixels} = frame;
  const {offset: yOffset, rowStride: yRow, pixelStride: yPixel} = frame.y;
  const {offset: uOffset, rowStride: uRow, pixelStride: uPixel} = frame.u;
  const {offset: vOffset, rowStride: vRow, pixelStride: vPixel} = frame.v;
  const lumaBias = black - blackLevel * lumaGain;
  const isBilinear = Math.hypot(stepX, stepY) < MAX_BILINEAR_STEP_PIXELS;
  // Interpolation runs between pixel centres, which are half a pixel from the corners.
  const shift = isBilinear ? 0.5 : 0;
  const maxX = frame.width - 2 * shift;
  const maxY = frame.height - 2 * shift;
  let index = 0;

  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    let x = origin.x + rowIndex * yAxis.x - shift;
    let y = origin.y + rowIndex * yAxis.y - shift;
    const rowEnd = index + 3 * width;
    for (; index < rowEnd; x += stepX, y += stepY) {
      if (!(x >= 0 && y >= 0 && x < maxX && y < maxY)) {
        values[index++] = black;
        values[index++] = black;
        values[index++] = black;
        continue;
      }
      const left = x | 0;
      const top = y | 0;
      const upperIndex = yOffset + top * yRow + left * yPixel;
      let luma = pixels[upperIndex];
      if (isBilinear) {
        const fractionX = x - left;
        const lowerIndex = upperIndex + yRow;
        let lower = pixels[lowerIndex];
        lower += (pixels[lowerIndex + yPixel] - lower) * fractionX;
        luma += (pixels[upperIndex + yPixel] - luma) * fractionX;
        luma += (lower - luma) * (y - top);
      }
      luma = luma * lumaGain + lumaBias;

      const chromaX = left >> 1;
      const chromaY = top >> 1;
      const u = pixels[uOffset + chromaY * uRow + chromaX * uPixel] - 128;
      const v = pixels[vOffset + chromaY * vRow + chromaX * vPixel] - 128;

      const red = luma + redFromV * v;
      const green = luma + greenFromU * u + greenFromV * v;
      const blue = luma + blueFromU * u;
      values[index++] = red < black ? black : red > white ? white : red;
      values[index++] = green < black ? black : green > white ? white : green;
      values[index++] = blue < black ? black : blue > white ? white : blue;
    }
  }
}
