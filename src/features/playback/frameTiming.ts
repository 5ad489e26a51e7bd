import type {FrameKeypoints} from 'features/analysis';

/** A request to show one frame, and to play on from it. */
export interface Playback {
  frameIndex: number;
  /** 0 pauses; 1 is the clip's own speed. */
  rate: number;
}

/** Returns the index of the frame on screen at `timeMs`; 0 before the first frame. */
export function findFrameIndex(
  frames: FrameKeypoints[],
  timeMs: number,
): number {
  const nextIndex = frames.findIndex(frame => frame.timeMs > timeMs);
  return nextIndex === -1 ? frames.length - 1 : Math.max(0, nextIndex - 1);
}

/** Returns the frames from `startMs` to `endMs`, both included. */
export function sliceFrames(
  frames: FrameKeypoints[],
  startMs: number,
  endMs: number,
): FrameKeypoints[] {
  return frames.filter(({timeMs}) => timeMs >= startMs && timeMs <= endMs);
}
