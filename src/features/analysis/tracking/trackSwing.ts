import {AnalysisFailure} from '../AnalysisFailure';
import type {AnalysisContext} from '../analysisContext';
import {createRangeAround, selectInRange, shiftRange} from '../math/timeSeries';
import {detectContact} from '../phases/detectContact';
import {createRacketPath} from '../phases/racketPath';
import type {SwingCandidate} from '../scanning/findSwingCandidates';
import type {Size} from '../types';
import {selectTipPath} from './selectTipPath';
import type {SwingSample} from './swing';
import {SwingObserver} from './SwingObserver';
import type {FrameTime, Observation} from './SwingObserver';

export interface ObservedSwing {
  candidate: SwingCandidate;
  observations: Observation[];
  frameTimes: FrameTime[];
  pictureSize: Size;
}

export function createSamples(
  observations: Observation[],
  torsoPixels: number,
): SwingSample[] {
  const tips = selectTipPath(
    observations.map(({racket}) => racket.tips),
    torsoPixels,
  );
  if (tips.filter(Boolean).length <= 0.5 * tips.length) {
    throw new AnalysisFailure('no_racket', 'too few tips');
  }
  return observations.map(({timeMs, pose}, index) => ({
    timeMs,
    pose,
    tip: tips[index],
  }));
}

export async function trackSwing(
  context: AnalysisContext,
  candidate: SwingCandidate,
): Promise<ObservedSwing> {
  const observer = new SwingObserver(context, candidate);
  await observer.observeRange(
    createRangeAround(candidate.timeMs, 700),
    () => 60,
  );
  const {timeMs: contactMs} = detectContact(
    createRacketPath(
      createSamples(observer.observations, candidate.torsoPixels),
      candidate.torsoPixels,
    ),
  );
  const range = shiftRange({startMs: -1100, endMs: 700}, contactMs);
  const frameTimes = await observer.observeRange(range, timeMs => {
    const distanceMs = Math.abs(timeMs - contactMs);
    return distanceMs < 80 ? 14 : distanceMs < 400 ? 28 : 60;
  });
  return {
    candidate,
    observations: selectInRange(observer.observations, range),
    frameTimes,
    pictureSize: observer.pictureSize,
  };
}
