import type {StrokeId} from 'features/strokes';
import {FAULTS} from '../faults';
import type {Keyframe, Motion} from '../motion/motion';
import {READY_POSTURE} from '../rig/pose';
import {BACKHAND} from './backhand';
import {BACKHAND_VOLLEY} from './backhandVolley';
import {BANDEJA} from './bandeja';
import {FOREHAND} from './forehand';
import {FOREHAND_VOLLEY} from './forehandVolley';
import {KICK_SMASH} from './kickSmash';
import type {Fault, StrokeTable, Variation} from './types';
import {applyVariation} from './variation';
import {VIBORA} from './vibora';

const STROKE_TABLES: Record<StrokeId, StrokeTable> = {
  forehand: FOREHAND,
  backhand: BACKHAND,
  fh_volley: FOREHAND_VOLLEY,
  bh_volley: BACKHAND_VOLLEY,
  bandeja: BANDEJA,
  vibora: VIBORA,
  kick_smash: KICK_SMASH,
};

/** The player faces the net, rises on the toes and sinks before moving off. */
const OPENING_KEYFRAMES: Keyframe[] = [
  {timeSeconds: -1.6, ...READY_POSTURE},
  {
    timeSeconds: -1.27,
    hips: {...READY_POSTURE.hips, knee: 147},
    feet: {...READY_POSTURE.feet, rightHeel: 14, leftHeel: 14},
  },
  {timeSeconds: -1, ...READY_POSTURE, hips: {...READY_POSTURE.hips, knee: 135}},
];
const CLOSING_KEYFRAME: Keyframe = {timeSeconds: 1.3, ...READY_POSTURE};

function getFault(strokeId: StrokeId, name: string): Fault {
  const names = Object.keys(FAULTS[strokeId]);
  if (!names.includes(name)) {
    throw new Error(
      `${strokeId} has no fault "${name}", expected one of: ${names.join(', ')}`,
    );
  }
  return FAULTS[strokeId][name];
}

export function buildVariedMotion(
  strokeId: StrokeId,
  variations: Variation[],
): Motion {
  const table = variations.reduce(applyVariation, STROKE_TABLES[strokeId]);
  return {
    ...table,
    keyframes: [...OPENING_KEYFRAMES, ...table.keyframes, CLOSING_KEYFRAME],
  };
}

export function buildStrokeMotion(
  strokeId: StrokeId,
  faultNames: string[] = [],
): Motion {
  return buildVariedMotion(
    strokeId,
    faultNames.map(name => getFault(strokeId, name)),
  );
}
