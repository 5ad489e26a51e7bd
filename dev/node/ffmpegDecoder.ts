import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

import type {ClipDecoder, YuvFrame} from 'services/clipDecoder';

import {allocateFrame} from '../allocateFrame';
import {probeVideo} from './probeVideo';
import type {VideoProperties} from './probeVideo';

/** Covers the rounding of timestamps on their way through text. */
const TIME_TOLERANCE_SECONDS = 0.0001;

function buildPassArguments(
  path: string,
  video: VideoProperties,
  startMs: number,
  intervalMs: number,
): string[] {
  const minTime = video.startSeconds + startMs / 1000 - TIME_TOLERANCE_SECONDS;
  const minInterval = intervalMs / 1000 - TIME_TOLERANCE_SECONDS;
  const filters = [
    `select='gte(t,${minTime})*(isnan(prev_selected_t)+gte(t-prev_selected_t,${minInterval}))'`,
    `format=${video.format.isFullRange ? 'yuvj420p' : 'yuv420p'}`,
    // Logs each frame's timestamp in microseconds.
    'settb=AVTB,showinfo=checksum=0',
  ];
  return [
    ...['-nostdin', '-nostats', '-noautorotate', '-copyts', '-noaccurate_seek'],
    ...['-ss', (startMs / 1000).toFixed(3), '-i', path, '-map', '0:V:0'],
    ...['-vf', filters.join(), '-fps_mode', 'passthrough'],
    ...['-f', 'rawvideo', '-'],
  ];
}

async function readTimestampSeconds(
  logLines: AsyncIterator<string>,
): Promise<number> {
  for (
    let line = await logLines.next();
    !line.done;
    line = await logLines.next()
  ) {
    const match = /showinfo.* pts: *(-?\d+)/.exec(line.value);
    if (match) {
      return Number(match[1]) / 1e6;
    }
  }
  throw new Error('ffmpeg wrote a frame without a timestamp');
}

/** Yields ffmpeg's output, written into each of `buffers` in turn. */
async function* decodeFrames(
  ffmpegArguments: string[],
  buffers: YuvFrame[],
  startSeconds: number,
): AsyncGenerator<YuvFrame, null> {
  const ffmpeg = spawn('ffmpeg', ffmpegArguments);
  const exit = once(ffmpeg, 'exit');
  const logLines = createInterface(ffmpeg.stderr)[Symbol.asyncIterator]();
  let frameCount = 0;
  let filledByteCount = 0;
  try {
    for await (let chunk of ffmpeg.stdout as AsyncIterable<Buffer>) {
      while (chunk.length > 0) {
        const frame = buffers[frameCount % buffers.length];
        const copiedByteCount = chunk.copy(frame.pixels, filledByteCount);
        chunk = chunk.subarray(copiedByteCount);
        filledByteCount += copiedByteCount;
        if (filledByteCount === frame.pixels.length) {
          const seconds = await readTimestampSeconds(logLines);
          yield {...frame, timeMs: 1000 * (seconds - startSeconds)};
          frameCount += 1;
          filledByteCount = 0;
        }
      }
    }
    const [exitCode] = await exit;
    if (exitCode !== 0) {
      throw new Error(`ffmpeg exited with code ${exitCode}`);
    }
    return null;
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}

export const ffmpegDecoder: ClipDecoder = {
  async openClip(path) {
    const video = await probeVideo(path);
    const buffers = [allocateFrame(video.format), allocateFrame(video.format)];
    let pass: AsyncGenerator<YuvFrame, null> | undefined;
    return {
      info: video.info,
      async startPass(startMs, intervalMs) {
        await pass?.return(null);
        const passArguments = buildPassArguments(
          path,
          video,
          startMs,
          intervalMs,
        );
        pass = decodeFrames(passArguments, buffers, video.startSeconds);
      },
      async readFrame() {
        if (!pass) {
          throw new Error('readFrame was called before startPass');
        }
        return (await pass.next()).value ?? null;
      },
      async close() {
        await pass?.return(null);
      },
    };
  },
};
