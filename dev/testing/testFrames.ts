import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';

import type {YuvFrame} from 'services/clipDecoder';

import {allocateFrame} from '../allocateFrame';
import type {FrameFormat} from '../allocateFrame';

const RENDER_FORMAT: FrameFormat = {
  width: 360,
  height: 640,
  matrix: 'bt709',
  transfer: 'sdr',
  isFullRange: false,
};

/** Returns a frame of a rendered right-handed player. */
export function loadRenderedFrame(
  name: 'bandejaPreparation' | 'bandejaFollowThrough',
): YuvFrame {
  const frame = allocateFrame(RENDER_FORMAT);
  frame.pixels.set(
    gunzipSync(readFileSync(join(__dirname, `fixtures/${name}.yuv.gz`))),
  );
  return frame;
}

export function buildUniformFrame(
  [y, u = 128, v = 128]: number[],
  format: Partial<FrameFormat> = {},
): YuvFrame {
  const frame = allocateFrame({...RENDER_FORMAT, ...format});
  frame.pixels.fill(y).fill(u, frame.u.offset).fill(v, frame.v.offset);
  return frame;
}
