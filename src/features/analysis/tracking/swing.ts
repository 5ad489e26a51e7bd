import type {Peak} from '../inference/heatmapPeaks';
import {interpolatePoint} from '../math/geometry';
import {findNeighbors} from '../math/timeSeries';
import {interpolatePose} from '../pose';
import type {Pose} from '../pose';

/** Body and racket at one time, in pixels of the `Picture`. */
export interface SwingSample {
  timeMs: number;
  pose: Pose;
  tip: Peak | null;
}

/** A tip is interpolated between two detections at most this far apart. */
const MAX_TIP_GAP_MS = 210;

function interpolateTip(samples: SwingSample[], timeMs: number): Peak | null {
  const tips = samples.flatMap(sample =>
    sample.tip ? [{...sample.tip, timeMs: sample.timeMs}] : [],
  );
  if (tips.length === 0) {
    return null;
  }
  const {previous, next, fraction} = findNeighbors(tips, timeMs);
  const isBetween = previous.timeMs <= timeMs && timeMs <= next.timeMs;
  if (!isBetween || next.timeMs - previous.timeMs > MAX_TIP_GAP_MS) {
    return null;
  }
  const probability = Math.min(previous.probability, next.probability);
  return {...interpolatePoint(previous, next, fraction), probability};
}

export function interpolateSample(
  samples: SwingSample[],
  timeMs: number,
): SwingSample {
  const {previous, next, fraction} = findNeighbors(samples, timeMs);
  return {
    timeMs,
    pose: interpolatePose(previous.pose, next.pose, fraction),
    tip: interpolateTip(samples, timeMs),
  };
}
