import type {Handedness, Metric} from 'features/strokes';

import type {FrameKeypoints, Keypoint} from '../types';

/** Returns the keypoint on which a fault in `metric` is marked. */
export function locateMetric(
  frame: FrameKeypoints,
  metric: Metric,
  handedness: Handedness,
): Keypoint {
  const {joints, racketTip} = frame;
  switch (metric) {
    case 'knee_angle':
      return joints.leftKnee.confidence > joints.rightKnee.confidence
        ? joints.leftKnee
        : joints.rightKnee;
    case 'elbow_angle':
      return joints[`${handedness}Elbow`];
    case 'torso_rotation':
      return joints[`${handedness}Shoulder`];
    case 'racket_angle':
      return joints[`${handedness}Wrist`];
    case 'contact_height_ratio':
      return racketTip ?? joints[`${handedness}Wrist`];
  }
}
