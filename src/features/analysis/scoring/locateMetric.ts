import type {Handedness, Metric} from 'features/strokes';

import type {Point} from '../math/geometry';
import {locateSweetSpot} from '../metrics/measureRacket';
import type {FrameKeypoints} from '../types';

/** Returns the point on which a fault in `metric` is marked. */
export function locateMetric(
  frame: FrameKeypoints,
  metric: Metric,
  handedness: Handedness,
): Point {
  const {joints, racketTip} = frame;
  const wrist = joints[`${handedness}Wrist`];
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
      return wrist;
    case 'contact_height_ratio':
      return locateSweetSpot(wrist, racketTip ?? wrist);
  }
}
