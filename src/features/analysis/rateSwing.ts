import {getSideSign, STROKES} from 'features/strokes';
import type {Handedness, StrokeId} from 'features/strokes';

import {createFrameKeypoints} from './createFrameKeypoints';
import {findNearestSample} from './math/timeSeries';
import {estimateBearing, getLikeliestBearing} from './metrics/estimateBearing';
import {measureCriteria} from './metrics/measureCriteria';
import {detectPhases} from './phases/detectPhases';
import {computeScore} from './scoring/computeScore';
import {createCriticalMarks} from './scoring/createCriticalMarks';
import {selectFeedback} from './scoring/selectFeedback';
import {buildSwing} from './tracking/buildSwing';
import {interpolateSample} from './tracking/swing';
import type {ObservedSwing} from './tracking/trackSwing';
import type {StrokeRating} from './types';
import {
  checkOneHanded,
  checkRacketArm,
  checkRacketShare,
} from './validity/checkRacket';
import {checkStrokeFamily} from './validity/checkStrokeFamily';
import {checkSwingCoverage, checkSwingSpeed} from './validity/checkSwing';
import {
  checkNotFromSide,
  checkPlayerSize,
  checkSteadyScale,
} from './validity/checkView';

/** Checks, measures and scores a tracked swing. */
export function rateSwing(
  observed: ObservedSwing,
  strokeId: StrokeId,
  handedness: Handedness,
): StrokeRating {
  const {track, observations, frameTimes, pictureSize} = observed;
  const stroke = STROKES[strokeId];
  const swing = buildSwing(observations, stroke);
  const bearing = estimateBearing(
    track,
    swing.sweep.timeMs,
    getSideSign(stroke.family),
  );

  checkPlayerSize(swing.torsoPixels, pictureSize);
  checkSteadyScale(swing.samples);
  checkSwingSpeed(swing, stroke);
  checkNotFromSide(bearing);
  checkRacketShare(swing);
  checkRacketArm(swing);
  checkStrokeFamily(swing, stroke);
  checkOneHanded(swing, stroke);

  const times = detectPhases(swing, stroke, getLikeliestBearing(bearing));
  checkSwingCoverage(swing.samples, times.contact);
  const measurements = measureCriteria(stroke, swing.samples, times, bearing);

  const frames = frameTimes.map(({timeMs, originalTimeMs}) =>
    createFrameKeypoints(
      {...interpolateSample(swing.samples, originalTimeMs), timeMs},
      pictureSize,
      handedness,
    ),
  );
  const findFrameIndex = (timeMs: number): number =>
    frames.indexOf(findNearestSample(frames, timeMs));
  const keyFrameIndexes = {
    preparation: findFrameIndex(times.preparation),
    contact: findFrameIndex(times.contact),
    follow_through: findFrameIndex(times.follow_through),
  };
  return {
    strokeId,
    handedness,
    score: computeScore(measurements),
    ...selectFeedback(measurements),
    measurements,
    marks: createCriticalMarks({
      measurements,
      frames,
      keyFrameIndexes,
      handedness,
    }),
    pictureSize,
    frames,
    keyFrameIndexes,
    contactTimeMs: times.contact,
  };
}
