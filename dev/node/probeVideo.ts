import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {z} from 'zod';

import type {
  ClipInfo,
  ColorMatrix,
  RotationDegrees,
  TransferFunction,
} from 'services/clipDecoder';

import type {FrameFormat} from '../allocateFrame';

export interface VideoProperties {
  info: ClipInfo;
  format: FrameFormat;
  /** The first frame's timestamp in the container. */
  startSeconds: number;
}

const COLOR_MATRICES: Record<string, ColorMatrix> = {
  bt470bg: 'bt601',
  smpte170m: 'bt601',
  bt2020nc: 'bt2020',
};

const TRANSFER_FUNCTIONS: Record<string, TransferFunction> = {
  'arib-std-b67': 'hlg',
  smpte2084: 'pq',
};

const streamSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  start_time: z.coerce.number().default(0),
  duration: z.coerce.number().optional(),
  color_range: z.string().default('tv'),
  color_space: z.string().default('bt709'),
  color_transfer: z.string().default('bt709'),
  side_data_list: z
    .array(z.object({rotation: z.number().optional()}))
    .default([]),
});

const probeSchema = z.object({
  streams: z.tuple([streamSchema]),
  format: z.object({duration: z.coerce.number()}),
});

/** Rejects when the file has no video stream. */
export async function probeVideo(path: string): Promise<VideoProperties> {
  const {stdout} = await promisify(execFile)('ffprobe', [
    ...['-v', 'error', '-select_streams', 'V:0', '-of', 'json'],
    ...['-show_streams', '-show_format', path],
  ]);
  const {streams, format} = probeSchema.parse(JSON.parse(stdout));
  const [stream] = streams;
  const counterclockwiseDegrees =
    stream.side_data_list.find(({rotation}) => rotation)?.rotation ?? 0;
  return {
    info: {
      durationMs: 1000 * (stream.duration ?? format.duration),
      rotationDegrees: ((360 - counterclockwiseDegrees) %
        360) as RotationDegrees,
    },
    format: {
      width: stream.width,
      height: stream.height,
      matrix: COLOR_MATRICES[stream.color_space] ?? 'bt709',
      transfer: TRANSFER_FUNCTIONS[stream.color_transfer] ?? 'sdr',
      isFullRange: stream.color_range === 'pc',
    },
    startSeconds: stream.start_time,
  };
}
