import {buildTrack, FOREHAND} from '../../../../dev/testing/syntheticSwing';
import {estimateBearing} from './estimateBearing';

const SWEEP_MS = 1550;

it.each([30, 45, 60])(
  'reads a bearing of %d degrees from the ready stance',
  bearingDegrees => {
    const keyframes = FOREHAND.map(keyframe => ({
      ...keyframe,
      yawDegrees: keyframe.yawDegrees + 45 - bearingDegrees,
    }));

    expect(estimateBearing(buildTrack(keyframes), SWEEP_MS, 1)).toEqual({
      minDegrees: expect.closeTo(bearingDegrees),
      maxDegrees: expect.closeTo(bearingDegrees),
    });
  },
);

it('only bounds the bearing when the clip starts side-on', () => {
  const track = buildTrack(FOREHAND.slice(2));

  expect(estimateBearing(track, SWEEP_MS, 1)).toEqual({
    minDegrees: -25,
    maxDegrees: 60,
  });
});
