import fc from 'fast-check';

import {
  BANDEJA,
  buildObservation,
  buildObservedSwing,
  CONTACT_TIME_MS,
  FOREHAND,
} from '../../../dev/testing/syntheticSwing';
import {rateSwing} from './rateSwing';
import {FAILURE_REASONS} from './types';

function getFailureReason(swing, strokeId = 'forehand') {
  try {
    rateSwing(swing, strokeId, 'right');
    return null;
  } catch (error) {
    return error.reason;
  }
}

function mapObservations(swing, mapObservation) {
  return {...swing, observations: swing.observations.flatMap(mapObservation)};
}

it.each([
  ['forehand', FOREHAND],
  ['bandeja', BANDEJA],
])('finds the contact of a %s within 20 ms', (strokeId, keyframes) => {
  const {contactTimeMs} = rateSwing(
    buildObservedSwing(keyframes),
    strokeId,
    'right',
  );

  expect(Math.abs(contactTimeMs - CONTACT_TIME_MS)).toBeLessThanOrEqual(20);
});

it('names stiff legs as the thing to change', () => {
  const swing = buildObservedSwing(FOREHAND, {kneeDegrees: 180});

  expect(rateSwing(swing, 'forehand', 'right').fixCriterionId).toBe(
    'contact_knee_angle',
  );
});

it('scores a beginner who does not turn, and advises turning', () => {
  const keyframes = FOREHAND.map(keyframe => ({...keyframe, yawDegrees: -40}));

  expect(
    rateSwing(buildObservedSwing(keyframes), 'forehand', 'right')
      .fixCriterionId,
  ).toBe('preparation_torso_rotation');
});

it('finds a volley that is slower than its backswing', () => {
  const [readyStance] = FOREHAND;
  const backswing = {
    yawDegrees: 0,
    wrist: {x: -0.4, y: -0.4},
    tip: {x: -0.6, y: -0.8},
  };
  const keyframes = [
    readyStance,
    {...readyStance, timeMs: 700},
    {...backswing, timeMs: 900},
    {...backswing, timeMs: 1400},
    {...readyStance, timeMs: 1700},
    {...readyStance, timeMs: 2300},
  ];

  expect(
    rateSwing(buildObservedSwing(keyframes), 'fh_volley', 'right')
      .contactTimeMs,
  ).toBeGreaterThan(1400);
});

it('leaves out the knees when the feet are outside the picture', () => {
  const swing = buildObservedSwing(FOREHAND, {
    hiddenJoints: ['leftAnkle', 'rightAnkle'],
  });

  const {measurements} = rateSwing(swing, 'forehand', 'right');

  expect(measurements.map(({metric}) => metric)).not.toContain('knee_angle');
});

it('gives a repeated frame the keypoints of its original', () => {
  const swing = buildObservedSwing(FOREHAND);
  swing.frameTimes[76].originalTimeMs = swing.frameTimes[75].timeMs;

  const {frames} = rateSwing(swing, 'forehand', 'right');

  expect(frames[76]).toEqual({...frames[75], timeMs: 1520});
});

it('mirrors a left-hander back, with the racket in the left hand', () => {
  const swing = buildObservedSwing(FOREHAND);

  const {frames} = rateSwing(swing, 'forehand', 'left');

  expect(swing.observations[75].pose.rightWrist.x).toBe(440);
  expect(frames[75].joints.leftWrist.x).toBe(0.56);
});

it.each([
  ['forehand', 'backhand', FOREHAND],
  ['forehand', 'kick_smash', FOREHAND],
  ['bandeja', 'forehand', BANDEJA],
  ['bandeja', 'bh_volley', BANDEJA],
])(
  'fails a %s selected as %s with wrong_stroke',
  (_, selectedStrokeId, keyframes) => {
    expect(
      getFailureReason(buildObservedSwing(keyframes), selectedStrokeId),
    ).toBe('wrong_stroke');
  },
);

it('fails slow motion with no_swing', () => {
  const keyframes = FOREHAND.map(keyframe => ({
    ...keyframe,
    timeMs: 4 * keyframe.timeMs,
  }));

  expect(getFailureReason(buildObservedSwing(keyframes), 'fh_volley')).toBe(
    'no_swing',
  );
});

it('fails a racket that is carried below the hips with no_swing', () => {
  const keyframes = FOREHAND.map(keyframe => ({
    ...keyframe,
    wrist: {...keyframe.wrist, y: 0.05},
    tip: {...keyframe.tip, y: 0.4},
  }));

  expect(getFailureReason(buildObservedSwing(keyframes))).toBe('no_swing');
});

it.each([
  ['ends just after contact', timeMs => timeMs <= 1620],
  [
    'has lost the frames around contact',
    timeMs => Math.abs(timeMs - CONTACT_TIME_MS) >= 60,
  ],
])('fails a clip that %s with no_swing', (_, isFrameKept) => {
  const swing = mapObservations(buildObservedSwing(FOREHAND), observation =>
    isFrameKept(observation.timeMs) ? observation : [],
  );

  expect(getFailureReason(swing)).toBe('no_swing');
});

it('fails a side view with bad_angle', () => {
  const keyframes = FOREHAND.map(keyframe => ({
    ...keyframe,
    yawDegrees: keyframe.yawDegrees - 45,
  }));

  expect(getFailureReason(buildObservedSwing(keyframes))).toBe('bad_angle');
});

it.each([
  ['near', 4],
  ['far', 0.4],
])('fails a player who is too %s with no_person', (_, sizeFactor) => {
  expect(getFailureReason(buildObservedSwing(FOREHAND, {sizeFactor}))).toBe(
    'no_person',
  );
});

it('fails with no_person when over a quarter of the weight is hidden', () => {
  const swing = buildObservedSwing(FOREHAND, {
    hiddenJoints: ['leftAnkle', 'rightAnkle', 'rightElbow'],
  });

  expect(getFailureReason(swing)).toBe('no_person');
});

it('fails a swing without a racket with no_racket', () => {
  const swing = mapObservations(buildObservedSwing(FOREHAND), observation => ({
    ...observation,
    racket: {tips: [], grips: []},
  }));

  expect(getFailureReason(swing)).toBe('no_racket');
});

it('fails with no_person when the track moves to a smaller figure', () => {
  const swing = mapObservations(buildObservedSwing(FOREHAND), ({timeMs}) =>
    buildObservation(FOREHAND, timeMs, {sizeFactor: timeMs < 1000 ? 1 : 0.4}),
  );

  expect(getFailureReason(swing)).toBe('no_person');
});

it('gives finite numbers or a failure reason for any movement', () => {
  const meters = fc.double({min: -1.5, max: 1.5, noNaN: true});
  const point = fc.record({x: meters, y: meters});
  const keyframeLists = fc.tuple(
    ...FOREHAND.map(keyframe =>
      fc.oneof(
        fc.constant(keyframe),
        fc.record({
          timeMs: fc.constant(keyframe.timeMs),
          yawDegrees: fc.integer({min: -180, max: 180}),
          wrist: point,
          tip: point,
        }),
      ),
    ),
  );
  const property = fc.property(keyframeLists, keyframes => {
    const swing = buildObservedSwing(keyframes);
    fc.pre(!FAILURE_REASONS.includes(getFailureReason(swing)));

    const {score, measurements} = rateSwing(swing, 'forehand', 'right');

    expect(
      [score, ...measurements.map(({value}) => value)].every(Number.isFinite),
    ).toBe(true);
  });

  fc.assert(property, {seed: 1, numRuns: 20});
});
