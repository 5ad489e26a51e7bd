export const STROKE_IDS = [
  'forehand',
  'backhand',
  'fh_volley',
  'bh_volley',
  'bandeja',
  'vibora',
  'kick_smash',
] as const;
export type StrokeId = (typeof STROKE_IDS)[number];

export const PHASES = ['preparation', 'contact', 'follow_through'] as const;
export type Phase = (typeof PHASES)[number];

/**
 * - `knee_angle`, `elbow_angle`: degrees, 180 is straight.
 * - `torso_rotation`: degrees, 0 faces the net and 90 is side-on.
 * - `racket_angle`: the shaft's tilt in degrees, 90 is tip up.
 * - `contact_height_ratio`: the racket head's height above the hips in torso lengths.
 */
export const METRICS = [
  'knee_angle',
  'contact_height_ratio',
  'racket_angle',
  'elbow_angle',
  'torso_rotation',
] as const;
export type Metric = (typeof METRICS)[number];

export const HANDEDNESSES = ['right', 'left'] as const;
export type Handedness = (typeof HANDEDNESSES)[number];

/** Unique within one stroke. */
export type CriterionId = `${Phase}_${Metric}`;

export interface Criterion {
  id: CriterionId;
  phase: Phase;
  metric: Metric;
  targetMin: number;
  targetMax: number;
  /** The weights of one stroke sum to 1. */
  weight: number;
}

export type StrokeFamily = 'forehand_side' | 'backhand_side' | 'overhead';

export interface Stroke {
  id: StrokeId;
  family: StrokeFamily;
  isVolley: boolean;
  criteria: Criterion[];
}
