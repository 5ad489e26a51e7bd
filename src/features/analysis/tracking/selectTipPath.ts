import type {Peak} from '../inference/heatmapPeaks';
import {computeDistance} from '../math/geometry';
import {findMaxBy} from '../math/statistics';

/** A peak must be likelier than this to be worth more than a frame without a tip. */
const MISSING_TIP_PROBABILITY = 0.06;
/**
 * In log probability per torso length. Every path pays for the swing's own
 * travel; a path through a false peak also pays for the way there and back.
 */
const TRAVEL_COST = 0.7;

interface PathNode {
  frameIndex: number;
  tip: Peak;
  totalGain: number;
  previous: PathNode | null;
}

/** Chooses at most one of each frame's peaks, so that the whole path is likely and short. */
export function selectTipPath(
  peaksPerFrame: Peak[][],
  torsoPixels: number,
): (Peak | null)[] {
  function computeGainAt(tip: Peak, previous: PathNode | null): number {
    return previous
      ? previous.totalGain -
          (TRAVEL_COST * computeDistance(previous.tip, tip)) / torsoPixels
      : 0;
  }

  const nodes: (PathNode | null)[] = [null];
  peaksPerFrame.forEach((peaks, frameIndex) => {
    const frameNodes = peaks.map(tip => {
      const previous = findMaxBy(nodes, node => computeGainAt(tip, node));
      const gain = Math.log(tip.probability / MISSING_TIP_PROBABILITY);
      return {
        frameIndex,
        tip,
        previous,
        totalGain: computeGainAt(tip, previous) + gain,
      };
    });
    nodes.push(...frameNodes);
  });

  const path: (Peak | null)[] = peaksPerFrame.map(() => null);
  const lastNode = findMaxBy(nodes, node => node?.totalGain ?? 0);
  for (let node = lastNode; node; node = node.previous) {
    path[node.frameIndex] = node.tip;
  }
  return path;
}
