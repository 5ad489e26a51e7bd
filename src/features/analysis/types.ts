import type {
  Criterion,
  CriterionId,
  Handedness,
  Phase,
  StrokeId,
} from 'features/strokes';
import type {ClipDecoder} from 'services/clipDecoder';
import type {RgbaImage} from 'services/imageEncoder';
import type {Model, ModelName} from 'services/modelRuntime';

/** Left and right are the player's own. */
export const JOINT_NAMES = [
  'nose',
  'leftEye',
  'rightEye',
  'leftEar',
  'rightEar',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
] as const;
export type JointName = (typeof JOINT_NAMES)[number];

export const FAILURE_REASONS = [
  'no_person',
  'no_racket',
  'too_dark',
  'too_short',
  'too_long',
  'bad_angle',
  'no_swing',
  'wrong_stroke',
  'unreadable',
  'interrupted',
] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` run from 0 to 1 over the upright, unmirrored picture. */
export interface Keypoint {
  x: number;
  y: number;
  confidence: number;
}

/** A rectangle in the coordinates of `Keypoint`. */
export interface Bounds extends Size {
  x: number;
  y: number;
}

export interface FrameKeypoints {
  /** The position at which a video player shows the frame. */
  timeMs: number;
  joints: Record<JointName, Keypoint>;
  racketTip: Keypoint | null;
}

export const FIX_DIRECTIONS = ['too_low', 'too_high'] as const;
export type FixDirection = (typeof FIX_DIRECTIONS)[number];

/** A criterion as it stood when the clip was rated, and the value measured for it. */
export interface Measurement extends Criterion {
  value: number;
  /** 0 to 100; 100 inside the target range. */
  subScore: number;
  /** The side of the range's midpoint on which `value` lies. */
  direction: FixDirection;
}

export interface CriticalMark {
  criterionId: CriterionId;
  /** Index into `StrokeRating.frames`. */
  frameIndex: number;
  x: number;
  y: number;
}

export interface StrokeRating {
  strokeId: StrokeId;
  handedness: Handedness;
  score: number;
  worksCriterionId: CriterionId;
  /** Fine-tuning advice when its measurement has a `subScore` of 100. */
  fixCriterionId: CriterionId;
  /** Criteria that could not be measured are absent. */
  measurements: Measurement[];
  marks: CriticalMark[];
  /** Size of the upright picture in pixels. */
  pictureSize: Size;
  /** Every video frame of the swing, in time order. */
  frames: FrameKeypoints[];
  /** Indexes into `frames`. */
  keyFrameIndexes: Record<Phase, number>;
  contactTimeMs: number;
}

export interface AnalysisProgress {
  /** `scanning` looks for the swing; `tracking` follows it. */
  stage: 'scanning' | 'tracking';
  /** Never decreases. */
  processedFrameCount: number;
  totalFrameCount: number;
  pictureSize: Size;
  /** The frame just processed; null when it shows no player. */
  frame: FrameKeypoints | null;
}

export type AnalysisModels = Record<ModelName, Model>;

export interface AnalysisRequest {
  /** Absolute path of the clip. */
  clipPath: string;
  strokeId: StrokeId;
  handedness: Handedness;
  decoder: ClipDecoder;
  models: AnalysisModels;
  signal?: AbortSignal;
  onProgress?(progress: AnalysisProgress): void;
}

export type AnalysisOutcome =
  | {
      status: 'done';
      rating: StrokeRating;
      /** The contact frame inside `computePosterBounds(rating)`. */
      poster: RgbaImage;
    }
  | {
      status: 'failed';
      failureReason: FailureReason;
      /** The measured cause, for developers. */
      detail?: string;
    }
  | {status: 'cancelled'};
