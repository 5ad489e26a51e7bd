import type {StrokeRating} from 'features/analysis';

const LOOP_MARGIN_MS = 600;

/** Returns contact ± `LOOP_MARGIN_MS`, limited to the frames that have a skeleton. */
export function computeLoopRange({contactTimeMs, frames}: StrokeRating): {
  loopStartMs: number;
  loopEndMs: number;
} {
  const lastFrame = frames[frames.length - 1];
  return {
    loopStartMs: Math.max(contactTimeMs - LOOP_MARGIN_MS, frames[0].timeMs),
    loopEndMs: Math.min(contactTimeMs + LOOP_MARGIN_MS, lastFrame.timeMs),
  };
}
