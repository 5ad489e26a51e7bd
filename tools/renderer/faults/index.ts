import type {StrokeId} from 'features/strokes';
import type {Fault} from '../strokes/types';
import {BACKHAND_FAULTS} from './backhand';
import {BACKHAND_VOLLEY_FAULTS} from './backhandVolley';
import {BANDEJA_FAULTS} from './bandeja';
import {FOREHAND_FAULTS} from './forehand';
import {FOREHAND_VOLLEY_FAULTS} from './forehandVolley';
import {KICK_SMASH_FAULTS} from './kickSmash';
import {VIBORA_FAULTS} from './vibora';

/** Each stroke's faults by name. */
export const FAULTS: Record<StrokeId, Record<string, Fault>> = {
  forehand: FOREHAND_FAULTS,
  backhand: BACKHAND_FAULTS,
  fh_volley: FOREHAND_VOLLEY_FAULTS,
  bh_volley: BACKHAND_VOLLEY_FAULTS,
  bandeja: BANDEJA_FAULTS,
  vibora: VIBORA_FAULTS,
  kick_smash: KICK_SMASH_FAULTS,
};
