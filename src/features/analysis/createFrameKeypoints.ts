import type {Handedness} from 'features/strokes';

import type {Point} from './math/geometry';
import {getOppositeJoint, mapJoints} from './pose';
import type {SwingSample} from './tracking/swing';
import type {FrameKeypoints, Keypoint, Size} from './types';

/** Under half a pixel at 4K; more digits would only enlarge the stored file. */
function roundCoordinate(value: number): number {
  return Math.round(value * 10000) / 10000;
}

/** Converts a sample for display and storage, which undoes a left-hander's mirroring. */
export function createFrameKeypoints(
  {timeMs, pose, tip}: SwingSample,
  {width, height}: Size,
  handedness: Handedness,
): FrameKeypoints {
  const isMirrored = handedness === 'left';

  function createKeypoint({x, y}: Point, confidence: number): Keypoint {
    return {
      x: roundCoordinate((isMirrored ? width - x : x) / width),
      y: roundCoordinate(y / height),
      confidence: roundCoordinate(confidence),
    };
  }

  return {
    timeMs,
    joints: mapJoints(name => {
      const landmark = pose[isMirrored ? getOppositeJoint(name) : name];
      return createKeypoint(landmark, landmark.visibility);
    }),
    racketTip: tip && createKeypoint(tip, tip.probability),
  };
}
