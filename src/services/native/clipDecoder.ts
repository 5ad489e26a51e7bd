import {
  createVideoDecoder,
  type DecodedFrame,
  type VideoDecoder,
  type VideoTrackInfo,
} from 'palascope-native';

import type {
  Clip,
  ClipDecoder,
  ClipInfo,
  RotationDegrees,
  YuvFrame,
} from 'services/clipDecoder';

const US_PER_MS = 1000;
const ROTATIONS: RotationDegrees[] = [0, 90, 180, 270];
/**
 * Decoding starts this long before a pass. iOS reports a false time for the
 * frame at the start, and Android drops the frames that precede the sync frame
 * of an open group of pictures (up to 7 at 30 fps).
 */
const SEEK_MARGIN_US = 250_000;

function convertTrackInfo(
  track: VideoTrackInfo,
  firstFrameTimeUs: number,
): ClipInfo {
  const quarterTurnCount = Math.round((track.rotationDegrees + 360) / 90);
  return {
    durationMs: (firstFrameTimeUs + track.durationUs) / US_PER_MS,
    rotationDegrees: ROTATIONS[quarterTurnCount % ROTATIONS.length],
  };
}

function convertFrame(frame: DecodedFrame): YuvFrame {
  const {timeUs, pixels, ...format} = frame;
  return {
    ...format,
    timeMs: timeUs / US_PER_MS,
    pixels: new Uint8Array(pixels),
  };
}

function createClip(decoder: VideoDecoder, info: ClipInfo): Clip {
  let nextTimeUs = 0;
  let intervalUs = 0;
  return {
    info,

    startPass(startMs, intervalMs) {
      nextTimeUs = Math.round(Math.max(0, startMs) * US_PER_MS);
      intervalUs = Math.round(intervalMs * US_PER_MS);
      return decoder.startDecoding(Math.max(0, nextTimeUs - SEEK_MARGIN_US));
    },

    async readFrame() {
      const frame = await decoder.readFrame(nextTimeUs);
      if (!frame) {
        return null;
      }
      // At least 1, so that no two frames have the same time.
      nextTimeUs = frame.timeUs + Math.max(1, intervalUs);
      return convertFrame(frame);
    },

    close: () => decoder.closeFile(),
  };
}

export const clipDecoder: ClipDecoder = {
  async openClip(absolutePath) {
    const decoder = createVideoDecoder();
    try {
      const track = await decoder.openFile(absolutePath);
      await decoder.startDecoding(0);
      // Frames that an edit list hides have negative times.
      const firstFrame = await decoder.readFrame(0);
      if (!firstFrame) {
        throw new Error(`The video track of ${absolutePath} has no frame`);
      }
      return createClip(decoder, convertTrackInfo(track, firstFrame.timeUs));
    } catch (error) {
      await decoder.closeFile();
      throw error;
    }
  },
};
