import type {YuvFrame} from 'services/clipDecoder';

export type FrameFormat = Pick<
  YuvFrame,
  'width' | 'height' | 'matrix' | 'transfer' | 'isFullRange'
>;

/** Returns an empty frame in the planar 4:2:0 layout. */
export function allocateFrame(format: FrameFormat): YuvFrame {
  const lumaSize = format.width * format.height;
  const chromaWidth = Math.ceil(format.width / 2);
  const chromaSize = chromaWidth * Math.ceil(format.height / 2);
  return {
    ...format,
    timeMs: 0,
    pixels: new Uint8Array(lumaSize + 2 * chromaSize),
    y: {offset: 0, rowStride: format.width, pixelStride: 1},
    u: {offset: lumaSize, rowStride: chromaWidth, pixelStride: 1},
    v: {offset: lumaSize + chromaSize, rowStride: chromaWidth, pixelStride: 1},
  };
}
