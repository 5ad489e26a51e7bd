import {MathUtils} from 'three';
import {
  POSTURE_GROUPS,
  type Keyframe,
  type PostureFields,
  type Step,
} from '../motion/motion';
import {READY_POSE} from '../rig/pose';
import type {PostureOffset, StrokeTable, Variation} from './types';

type FloorPosition = Step['target'];

function scaleTravel(
  position: FloorPosition,
  origin: FloorPosition,
  scale: number,
): void {
  for (const field of ['rightMeters', 'forwardMeters'] as const) {
    position[field] = MathUtils.lerp(origin[field], position[field], scale);
  }
}

function addOffset(keyframe: Keyframe, offset: PostureOffset): void {
  for (const group of POSTURE_GROUPS) {
    const values = (keyframe as PostureFields)[group];
    for (const [field, amount] of Object.entries(offset[group] ?? {})) {
      if (!values) {
        throw new Error(
          `the keyframe at ${keyframe.timeSeconds} s has no "${group}" to offset`,
        );
      }
      values[field] += amount;
    }
  }
}

export function applyVariation(
  source: StrokeTable,
  {offsets, footworkScale = 1}: Variation,
): StrokeTable {
  const table = structuredClone(source);
  for (const keyframe of table.keyframes) {
    addOffset(keyframe, offsets[keyframe.name] ?? {});
    if (keyframe.pelvis) {
      scaleTravel(keyframe.pelvis, READY_POSE.pelvis, footworkScale);
    }
  }
  for (const {foot, target} of table.steps) {
    scaleTravel(target, READY_POSE[foot], footworkScale);
  }
  return table;
}
