import {buildPose} from '../../../../dev/testing/syntheticPose';
import {measureKneeAngle} from './measureKneeAngle';

it.each([
  [180, 45],
  [140, 30],
  [140, 60],
  [140, -90],
])(
  'reads knees of %d degrees within 5 at a yaw of %d',
  (kneeDegrees, yawDegrees) => {
    const measuredDegrees = measureKneeAngle(
      buildPose({kneeDegrees, yawDegrees}),
    );

    expect(Math.abs(measuredDegrees - kneeDegrees)).toBeLessThan(5);
  },
);
