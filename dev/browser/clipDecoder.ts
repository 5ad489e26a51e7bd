import {
  ALL_FORMATS,
  BlobSource,
  Input,
  VideoSampleSink,
  type InputVideoTrack,
} from 'mediabunny';

import type {Clip, ClipDecoder, YuvFrame} from 'services/clipDecoder';

import {copyYuvFrame} from './copyYuvFrame';
import {readFile} from './opfs';

/** Covers floating-point rounding of timestamps. */
const TIME_TOLERANCE_MS = 0.1;

async function* decodeFrames(
  track: InputVideoTrack,
  startMs: number,
  intervalMs: number,
): AsyncGenerator<YuvFrame, null> {
  const sink = new VideoSampleSink(track);
  let nextTimeMs = startMs;
  for await (const sample of sink.samples(startMs / 1000)) {
    try {
      const timeMs = sample.timestamp * 1000;
      if (timeMs >= nextTimeMs - TIME_TOLERANCE_MS) {
        nextTimeMs = timeMs + intervalMs;
        yield await copyYuvFrame(sample, timeMs);
      }
    } finally {
      sample.close();
    }
  }
  return null;
}

async function createClip(input: Input): Promise<Clip> {
  const track = await input.getPrimaryVideoTrack();
  if (!track || !(await track.canDecode())) {
    throw new Error('The file has no video track that this browser decodes');
  }
  const durationSeconds = await track.computeDuration();
  let frames = decodeFrames(track, 0, 0);

  return {
    info: {
      durationMs: durationSeconds * 1000,
      rotationDegrees: await track.getRotation(),
    },
    async startPass(startMs, intervalMs) {
      await frames.return(null);
      frames = decodeFrames(track, startMs, intervalMs);
    },
    async readFrame() {
      const {value} = await frames.next();
      return value ?? null;
    },
    async close() {
      await frames.return(null);
      input.dispose();
    },
  };
}

/** Decodes with WebCodecs. */
export const clipDecoder: ClipDecoder = {
  async openClip(absolutePath) {
    const source = new BlobSource(await readFile(absolutePath));
    const input = new Input({source, formats: ALL_FORMATS});
    try {
      return await createClip(input);
    } catch (error) {
      input.dispose();
      throw error;
    }
  },
};
