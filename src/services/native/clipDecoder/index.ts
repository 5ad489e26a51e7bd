import {
  createVideoDecoder,
  type DecodedFrame,
  type VideoTrackInfo,
} from 'palascope-native';

import type {
  Clip,
  ClipDecoder,
  ClipInfo,
  RotationDegrees,
  YuvFrame,
} from 'services/clipDecoder';

import {FrameReader} from './FrameReader';

const US_PER_MS = 1000;
const ROTATIONS: RotationDegrees[] = [0, 90, 180, 270];

function convertTrackInfo(track: VideoTrackInfo): ClipInfo {
  const quarterTurnCount = Math.round((track.rotationDegrees + 360) / 90);
  return {
    durationMs: track.durationUs / US_PER_MS,
    rotationDegrees: ROTATIONS[quarterTurnCount % ROTATIONS.length],
  };
}

function convertFrame(frame: DecodedFrame, originUs: number): YuvFrame {
  const {timeUs, pixels, ...format} = frame;
  return {
    ...format,
    timeMs: (timeUs - originUs) / US_PER_MS,
    pixels: new Uint8Array(pixels),
  };
}

/** `originUs` is the track time of the first presented frame. */
function createClip(
  reader: FrameReader,
  info: ClipInfo,
  originUs: number,
): Clip {
  let nextTimeUs = originUs;
  let intervalUs = 0;
  return {
    info,

    async startPass(startMs, intervalMs) {
      nextTimeUs = originUs + Math.round(Math.max(0, startMs) * US_PER_MS);
      intervalUs = Math.round(intervalMs * US_PER_MS);
      reader.requestSeek();
    },

    async readFrame() {
      const frame = await reader.readFrame(nextTimeUs);
      if (!frame) {
        return null;
      }
      // At least 1, or a restarted decoder would return this frame again.
      nextTimeUs = frame.timeUs + Math.max(1, intervalUs);
      return convertFrame(frame, originUs);
    },

    close: () => reader.closeFile(),
  };
}

export const clipDecoder: ClipDecoder = {
  async openClip(absolutePath) {
    const decoder = createVideoDecoder();
    const reader = new FrameReader(decoder);
    try {
      const track = await decoder.openFile(absolutePath);
      // Frames that an edit list hides have negative times.
      const firstFrame = await reader.readFrame(0);
      if (!firstFrame) {
        throw new Error(`The video track of ${absolutePath} has no frame`);
      }
      return createClip(reader, convertTrackInfo(track), firstFrame.timeUs);
    } catch (error) {
      await reader.closeFile();
      throw error;
    }
  },
};
