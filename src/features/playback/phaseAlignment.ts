import {
  clampValue,
  findMinBy,
  interpolateValue,
  type StrokeRating,
} from 'features/analysis';
import {PHASES, type Phase} from 'features/strokes';

import type {Playback} from './frameTiming';

/** A swing looks unnatural when it plays more than this much faster or slower. */
const MAX_RATE_RATIO = 2;

/** Returns the indexes of the first frame, the three key frames and the last frame. */
export function getAnchorIndexes(rating: StrokeRating): number[] {
  const keyIndexes = PHASES.map(phase => rating.keyFrameIndexes[phase]);
  return [0, ...keyIndexes, rating.frames.length - 1];
}

/** Interpolates `values` linearly over the non-decreasing `anchorIndexes`. */
export function interpolateAnchors(
  frameIndex: number,
  anchorIndexes: number[],
  values: number[],
): number {
  const end = anchorIndexes.findIndex(
    (anchorIndex, index) => index > 0 && anchorIndex >= frameIndex,
  );
  const frameCount = anchorIndexes[end] - anchorIndexes[end - 1];
  const fraction = (anchorIndexes[end] - frameIndex) / Math.max(1, frameCount);
  return interpolateValue(values[end], values[end - 1], fraction);
}

export function findNearestPhase(
  {keyFrameIndexes}: StrokeRating,
  frameIndex: number,
): Phase {
  return findMinBy([...PHASES], phase =>
    Math.abs(keyFrameIndexes[phase] - frameIndex),
  );
}

/**
 * Returns the playback of `target` that starts in the same phase as `playback`
 * of `source` and reaches contact at the same time.
 */
export function alignPlayback(
  playback: Playback,
  source: StrokeRating,
  target: StrokeRating,
): Playback {
  const frameIndex = Math.round(
    interpolateAnchors(
      playback.frameIndex,
      getAnchorIndexes(source),
      getAnchorIndexes(target),
    ),
  );
  const sourceMs = getTimeUntilContactMs(source, playback.frameIndex);
  const targetMs = getTimeUntilContactMs(target, frameIndex);
  const rateRatio =
    sourceMs > 0 && targetMs > 0
      ? clampValue(targetMs / sourceMs, 1 / MAX_RATE_RATIO, MAX_RATE_RATIO)
      : 1;
  return {frameIndex, rate: playback.rate * rateRatio};
}

function getTimeUntilContactMs(
  {frames, keyFrameIndexes}: StrokeRating,
  frameIndex: number,
): number {
  return frames[keyFrameIndexes.contact].timeMs - frames[frameIndex].timeMs;
}
