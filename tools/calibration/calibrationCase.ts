import type {FailureReason, FixDirection} from 'features/analysis/types';
import type {CriterionId, Handedness, Metric, StrokeId} from 'features/strokes';
import {createClip, type Clip, type ClipOptions} from '../renderer/clip';

export type Expectation =
  | {
      kind: 'reference';
      minScore: number;
      contactTimeMs: number;
      toleranceMs: number;
    }
  | {kind: 'advice'; criterionId: CriterionId; direction: FixDirection}
  | {kind: 'scoreBelow'; limit: number}
  | {kind: 'scoreNearReference'; tolerance: number}
  | {kind: 'scored'}
  | {kind: 'noAdviceOn'; metric: Metric; allowsFailure: boolean}
  | {kind: 'failure'; reason: FailureReason | 'any'};

/** The fraction of each target's cases that must meet their expectation. */
export const REQUIRED_PASS_RATES = {
  reference: 1,
  frontalView: 1,
  advice: 0.9,
  grossFaults: 1,
  viewInvariance: 1,
  badAngle: 1,
  noSwing: 1,
  wrongStroke: 1,
  wrongArm: 1,
  noRacket: 1,
  smallSwing: 1,
  distractor: 1,
  croppedLegs: 1,
};

type Target = keyof typeof REQUIRED_PASS_RATES;

export interface CalibrationCase {
  name: string;
  target: Target;
  /** Cases that differ only in the selection below share one file. */
  fileName: string;
  clip: Clip;
  /** What the player selects in the app. */
  strokeId: StrokeId;
  handedness: Handedness;
  expectation: Expectation;
}

export const CLIP_INTERVAL_SECONDS: [number, number] = [-1.5, 0.9];
export const FRAMES_PER_SECOND = 30;

/** Wide enough to keep the racket in the picture from 4 m. */
const FIELD_OF_VIEW_DEGREES = 62;

export function defineCase(
  strokeId: StrokeId,
  variant: string,
  {
    target,
    expectation,
    ...clipOptions
  }: ClipOptions & Pick<CalibrationCase, 'target' | 'expectation'>,
): CalibrationCase {
  const name = `${strokeId}-${variant}`;
  const clip = createClip(strokeId, {
    size: {width: 540, height: 960},
    quality: 'draft',
    intervalSeconds: CLIP_INTERVAL_SECONDS,
    framesPerSecond: FRAMES_PER_SECOND,
    ...clipOptions,
    camera: {fieldOfViewDegrees: FIELD_OF_VIEW_DEGREES, ...clipOptions.camera},
  });
  return {
    name,
    target,
    fileName: `${name}.mp4`,
    clip,
    strokeId,
    handedness: 'right',
    expectation,
  };
}
