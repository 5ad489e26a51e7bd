import type {StrokeId} from 'features/strokes';
import {buildVariedMotion} from '../renderer/strokes';
import {defineCase, type CalibrationCase} from './calibrationCase';
import {SHORT_VOLLEY, WAITING, WALKING} from './motions';
import {MAX_SCORE_SPREAD} from './strokeCases';

const FAMILY_REPRESENTATIVES: StrokeId[] = ['forehand', 'backhand', 'vibora'];

const BAD_ANGLE_CASES = FAMILY_REPRESENTATIVES.flatMap(strokeId =>
  Object.entries({side: 90, back: 180}).map(([variant, bearingDegrees]) =>
    defineCase(strokeId, variant, {
      target: 'badAngle',
      expectation: {kind: 'failure', reason: 'bad_angle'},
      camera: {bearingDegrees, distanceMeters: 4.3},
    }),
  ),
);

const NO_SWING_CASES = Object.entries({walking: WALKING, waiting: WAITING}).map(
  ([variant, motion]) =>
    defineCase('forehand', variant, {
      target: 'noSwing',
      expectation: {kind: 'failure', reason: 'no_swing'},
      strokeId: null,
      motion,
    }),
);

const WRONG_STROKE_CASES = FAMILY_REPRESENTATIVES.flatMap(playedId =>
  FAMILY_REPRESENTATIVES.filter(id => id !== playedId).map(selectedId => ({
    ...defineCase(playedId, `as-${selectedId}`, {
      target: 'wrongStroke',
      expectation: {kind: 'failure', reason: 'wrong_stroke'},
    }),
    fileName: `${playedId}-reference.mp4`,
    strokeId: selectedId,
  })),
);

const WRONG_ARM_CASES = FAMILY_REPRESENTATIVES.map(
  (strokeId): CalibrationCase => ({
    ...defineCase(strokeId, 'wrong-arm', {
      target: 'wrongArm',
      expectation: {kind: 'failure', reason: 'any'},
    }),
    fileName: `${strokeId}-reference.mp4`,
    handedness: 'left',
  }),
);

const SMALL_SWING_CASES = [
  defineCase('forehand', 'beginner', {
    target: 'smallSwing',
    expectation: {kind: 'scored'},
    bodyId: 'heavy',
    faultNames: ['no_turn', 'stiff_legs', 'low_finish'],
  }),
  defineCase('fh_volley', 'short', {
    target: 'smallSwing',
    expectation: {kind: 'scored'},
    bodyId: 'female',
    motion: buildVariedMotion('fh_volley', [SHORT_VOLLEY]),
  }),
];

const SCENE_CASES = (['forehand', 'vibora'] as const).flatMap(strokeId => [
  defineCase(strokeId, 'bystander', {
    target: 'distractor',
    expectation: {kind: 'scoreNearReference', tolerance: MAX_SCORE_SPREAD},
    bystanderMotion: strokeId === 'forehand' ? WAITING : WALKING,
  }),
  defineCase(strokeId, 'reflection', {
    target: 'distractor',
    expectation: {kind: 'scoreNearReference', tolerance: MAX_SCORE_SPREAD},
    backdrop: 'reflectiveGlass',
    camera: {bearingDegrees: 35},
  }),
  defineCase(strokeId, 'cropped-legs', {
    target: 'croppedLegs',
    expectation: {
      kind: 'noAdviceOn',
      metric: 'knee_angle',
      allowsFailure: true,
    },
    size: {width: 540, height: 540},
    crop: {x: 0, y: 0, width: 1, height: 540 / 960},
  }),
  defineCase(strokeId, 'no-racket', {
    target: 'noRacket',
    expectation: {kind: 'failure', reason: 'no_racket'},
    hasRacket: false,
  }),
]);

/** Clips that the pipeline must refuse, or must score despite a difficulty. */
export const ROBUSTNESS_CASES: CalibrationCase[] = [
  ...BAD_ANGLE_CASES,
  ...NO_SWING_CASES,
  ...WRONG_STROKE_CASES,
  ...WRONG_ARM_CASES,
  ...SMALL_SWING_CASES,
  ...SCENE_CASES,
];
