import type {Phase, Stroke} from 'features/strokes';

import type {Swing} from '../tracking/buildSwing';
import {detectContact} from './detectContact';
import {detectBackswingEnd, detectRacketDrop} from './detectPreparation';

const FOLLOW_THROUGH_DELAY_MS = 300;

/** Clip times in milliseconds, which may lie between frames. */
export interface PhaseTimes extends Record<Phase, number> {
  /** When the body is loaded. It precedes `preparation` only in the kick smash. */
  backswingEnd: number;
  /** A sample's own time; null except in the kick smash. */
  racketDrop: number | null;
}

export function detectPhases(
  swing: Swing,
  stroke: Stroke,
  bearingDegrees: number,
): PhaseTimes {
  const {samples, path, sweep, torsoPixels} = swing;
  const contact = detectContact(path, sweep.timeMs, stroke, bearingDegrees);
  const backswingEnd = detectBackswingEnd(
    samples,
    contact,
    stroke.family,
    bearingDegrees,
  );
  const racketDrop =
    stroke.id === 'kick_smash'
      ? detectRacketDrop(samples, contact, torsoPixels)
      : null;
  return {
    backswingEnd,
    racketDrop,
    preparation: racketDrop ?? backswingEnd,
    contact,
    follow_through: Math.min(
      contact + FOLLOW_THROUGH_DELAY_MS,
      samples[samples.length - 1].timeMs,
    ),
  };
}
