import type {ClipDecoder, YuvFrame} from 'services/clipDecoder';

export interface FakeClip {
  durationMs: number;
  framesPerSecond: number;
  getFrame(frameIndex: number): YuvFrame;
}

export interface FakeClipDecoder extends ClipDecoder {
  openClipCount: number;
}

/** Opens every path as `clip`. */
export function createFakeClipDecoder(clip: FakeClip): FakeClipDecoder {
  const frameIntervalMs = 1000 / clip.framesPerSecond;
  const decoder: FakeClipDecoder = {
    openClipCount: 0,
    async openClip() {
      let nextFrameIndex = 0;
      let frameStep = 1;
      decoder.openClipCount += 1;
      return {
        info: {durationMs: clip.durationMs, rotationDegrees: 0},
        async startPass(startMs, intervalMs) {
          nextFrameIndex = Math.ceil(startMs / frameIntervalMs);
          frameStep = Math.max(1, Math.ceil(intervalMs / frameIntervalMs));
        },
        async readFrame() {
          const frameIndex = nextFrameIndex;
          const timeMs = frameIndex * frameIntervalMs;
          nextFrameIndex += frameStep;
          return timeMs < clip.durationMs
            ? {...clip.getFrame(frameIndex), timeMs}
            : null;
        },
        async close() {
          decoder.openClipCount -= 1;
        },
      };
    },
  };
  return decoder;
}
