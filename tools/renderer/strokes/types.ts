import type {FixDirection} from 'features/analysis/types';
import type {CriterionId} from 'features/strokes';
import type {Keyframe, Motion} from '../motion/motion';
import type {Posture} from '../rig/pose';

type KeyframeName =
  | 'turn'
  | 'load'
  | 'backswing'
  | 'drive'
  | 'contact'
  | 'extension'
  | 'finish'
  | 'settle'
  | 'recovery';

interface NamedKeyframe extends Keyframe {
  name: KeyframeName;
}

/** The motion between two ready stances, which `buildStrokeMotion` adds. */
export interface StrokeTable extends Required<Motion> {
  keyframes: NamedKeyframe[];
}

export type PostureOffset = {
  [Group in keyof Posture]?: Partial<Posture[Group]>;
};

/** A change to a stroke's table. Several variations add up. */
export interface Variation {
  /** Added to the fields of the named keyframes. */
  offsets: Partial<Record<KeyframeName, PostureOffset>>;
  /** Scales every step and the pelvis's travel. */
  footworkScale?: number;
}

/** A variation that moves exactly one criterion out of its target range. */
export interface Fault extends Variation {
  criterionId: CriterionId;
  direction: FixDirection;
}
