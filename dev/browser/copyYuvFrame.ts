import type {VideoSample} from 'mediabunny';

import type {
  ColorMatrix,
  TransferFunction,
  YuvFrame,
  YuvPlane,
} from 'services/clipDecoder';

import {readPixels} from './canvas';

type YuvPicture = Omit<YuvFrame, 'timeMs'>;

const MATRIX_BY_WEBCODECS_NAME: Record<string, ColorMatrix | undefined> = {
  bt470bg: 'bt601',
  smpte170m: 'bt601',
  'bt2020-ncl': 'bt2020',
};
const TRANSFER_BY_WEBCODECS_NAME: Record<string, TransferFunction | undefined> =
  {hlg: 'hlg', pq: 'pq'};

function createPlane({offset, stride}: PlaneLayout, pixelStride = 1): YuvPlane {
  return {offset, rowStride: stride, pixelStride};
}

async function copyPlanes(sample: VideoSample): Promise<YuvPicture> {
  const pixels = new Uint8Array(sample.allocationSize());
  const [y, u, v] = await sample.copyTo(pixels);
  const {matrix, transfer, fullRange} = sample.colorSpace;
  const isInterleaved = sample.format === 'NV12';
  return {
    width: sample.visibleRect.width,
    height: sample.visibleRect.height,
    pixels,
    y: createPlane(y),
    u: createPlane(u, isInterleaved ? 2 : 1),
    v: isInterleaved
      ? createPlane({...u, offset: u.offset + 1}, 2)
      : createPlane(v),
    matrix: MATRIX_BY_WEBCODECS_NAME[matrix ?? ''] ?? 'bt709',
    transfer: TRANSFER_BY_WEBCODECS_NAME[transfer ?? ''] ?? 'sdr',
    isFullRange: fullRange ?? false,
  };
}

/** Overwrites each pixel's R, G and B with its full-range BT.709 Y, U and V. */
function convertRgbaToYuva(pixels: Uint8ClampedArray): void {
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const red = pixels[offset];
    const blue = pixels[offset + 2];
    const luma = 0.2126 * red + 0.7152 * pixels[offset + 1] + 0.0722 * blue;
    pixels[offset] = luma;
    pixels[offset + 1] = 128 + (blue - luma) / 1.8556;
    pixels[offset + 2] = 128 + (red - luma) / 1.5748;
  }
}

function copyThroughCanvas(sample: VideoSample): YuvPicture {
  const {width, height} = sample.visibleRect;
  const {pixels} = readPixels(sample.toCanvasImageSource(), {width, height});
  convertRgbaToYuva(pixels);
  return {
    width,
    height,
    pixels: new Uint8Array(pixels.buffer),
    y: {offset: 0, rowStride: 4 * width, pixelStride: 4},
    // Doubled strides subsample the chroma to 4:2:0.
    u: {offset: 1, rowStride: 8 * width, pixelStride: 8},
    v: {offset: 2, rowStride: 8 * width, pixelStride: 8},
    matrix: 'bt709',
    transfer: 'sdr',
    isFullRange: true,
  };
}

/** Browsers expose the planes of 8-bit video; HDR frames are often opaque and can only be drawn. */
export async function copyYuvFrame(
  sample: VideoSample,
  timeMs: number,
): Promise<YuvFrame> {
  const hasPlanes = sample.format === 'I420' || sample.format === 'NV12';
  const picture = hasPlanes
    ? await copyPlanes(sample)
    : copyThroughCanvas(sample);
  return {...picture, timeMs};
}
