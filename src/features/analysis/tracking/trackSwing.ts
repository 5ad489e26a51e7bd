import type {Stroke} from 'features/strokes';

import type {AnalysisContext} from '../analysisContext';
import {createRangeAround, selectInRange, shiftRange} from '../math/timeSeries';
import {detectContact} from '../phases/detectContact';
import type {SwingCandidate} from '../scanning/findSwingCandidates';
import type {PersonTrack} from '../scanning/PeopleTracker';
import type {Size} from '../types';
import {buildSwing} from './buildSwing';
import {SwingObserver} from './SwingObserver';
import type {FrameTime, Observation} from './SwingObserver';

const SEARCH_RADIUS_MS = 420;
/** A swing nearer the clip's start or end is cut off, so a complete one takes its place. */
const MIN_LEAD_MS = 330;
const MIN_TAIL_MS = 130;
/** Relative to contact. */
const SWING_RANGE = {startMs: -1100, endMs: 700};
const GUIDE_BEARING_DEGREES = 45;

/** Each gap is just under the frame interval at 60, 30, 15 or 8 fps. */
const SEARCH_GAP_MS = 60;
const SPARSE_GAP_MS = 115;
/** Relative to contact: the contact itself, the fast part, and all that is measured. */
const DENSE_ZONES = [
  {startMs: -60, endMs: 60, gapMs: 14},
  {startMs: -300, endMs: 400, gapMs: 28},
  {startMs: -600, endMs: 500, gapMs: SEARCH_GAP_MS},
];

export interface ObservedSwing {
  track: PersonTrack;
  observations: Observation[];
  /** Every frame of the swing, observed or not. */
  frameTimes: FrameTime[];
  pictureSize: Size;
}

function getMinGapMs(offsetMs: number): number {
  const zone = DENSE_ZONES.find(
    ({startMs, endMs}) => offsetMs >= startMs && offsetMs <= endMs,
  );
  return zone?.gapMs ?? SPARSE_GAP_MS;
}

/** Observes the candidate's movements sparsely, then fills in the frames around the fastest. */
export async function trackSwing(
  context: AnalysisContext,
  candidate: SwingCandidate,
  stroke: Stroke,
): Promise<ObservedSwing> {
  const observer = new SwingObserver(context, candidate);
  for (const {timeMs} of candidate.movements) {
    await observer.observeRange(
      createRangeAround(timeMs, SEARCH_RADIUS_MS),
      () => SEARCH_GAP_MS,
    );
  }
  const innerRange = {
    startMs: MIN_LEAD_MS,
    endMs: context.reader.durationMs - MIN_TAIL_MS,
  };
  const {path, sweep} = buildSwing(
    selectInRange(observer.observations, innerRange),
    stroke,
  );
  const contactMs = detectContact(
    path,
    sweep.timeMs,
    stroke,
    GUIDE_BEARING_DEGREES,
  );

  const range = shiftRange(SWING_RANGE, contactMs);
  const frameTimes = await observer.observeRange(range, timeMs =>
    getMinGapMs(timeMs - contactMs),
  );
  return {
    track: candidate.track,
    observations: selectInRange(observer.observations, range),
    frameTimes,
    pictureSize: observer.pictureSize,
  };
}
