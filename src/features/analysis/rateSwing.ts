import {STROKES} from 'features/strokes';
import type {Handedness, StrokeId} from 'features/strokes';

import {createFrameKeypoints} from './createFrameKeypoints';
import {computeAngleDegrees} from './math/geometry';
import {clampValue} from './math/statistics';
import {findNearestSample} from './math/timeSeries';
import {detectContact} from './phases/detectContact';
import {createRacketPath} from './phases/racketPath';
import {getHipCenter, measureShoulderYawDegrees} from './pose';
import {computeScore, createMeasurement} from './scoring/computeScore';
import {createCriticalMarks} from './scoring/createCriticalMarks';
import {selectFeedback} from './scoring/selectFeedback';
import {interpolateSample} from './tracking/swing';
import {createSamples} from './tracking/trackSwing';
import type {ObservedSwing} from './tracking/trackSwing';
import type {StrokeRating} from './types';

export function rateSwing(
  swing: ObservedSwing,
  strokeId: StrokeId,
  handedness: Handedness,
): StrokeRating {
  const {torsoPixels} = swing.candidate;
  const samples = createSamples(swing.observations, torsoPixels);
  const {timeMs: contactTimeMs} = detectContact(
    createRacketPath(samples, torsoPixels),
  );
  const times = {
    preparation: contactTimeMs - 300,
    contact: contactTimeMs,
    follow_through: contactTimeMs + 300,
  };
  const sideSign = STROKES[strokeId].family === 'backhand_side' ? -1 : 1;
  const measurements = STROKES[strokeId].criteria.map(criterion => {
    const {pose, tip: foundTip} = interpolateSample(
      samples,
      times[criterion.phase],
    );
    const tip = foundTip ?? pose.rightWrist;
    const values = {
      knee_angle: computeAngleDegrees(
        pose.rightHip.world,
        pose.rightKnee.world,
        pose.rightAnkle.world,
      ),
      elbow_angle: computeAngleDegrees(
        pose.rightShoulder.world,
        pose.rightElbow.world,
        pose.rightWrist.world,
      ),
      torso_rotation: 45 + sideSign * measureShoulderYawDegrees(pose),
      racket_angle:
        57.3 *
        Math.asin(clampValue((pose.rightWrist.y - tip.y) / torsoPixels, -1, 1)),
      contact_height_ratio:
        (getHipCenter(pose).y - 0.3 * pose.rightWrist.y - 0.7 * tip.y) /
        torsoPixels,
    };
    return createMeasurement(criterion, values[criterion.metric]);
  });
  const frames = swing.frameTimes.map(({timeMs, originalTimeMs}) =>
    createFrameKeypoints(
      {...interpolateSample(samples, originalTimeMs), timeMs},
      swing.pictureSize,
      handedness,
    ),
  );
  const findIndex = (timeMs: number): number =>
    frames.indexOf(findNearestSample(frames, timeMs));
  const keyFrameIndexes = {
    preparation: findIndex(times.preparation),
    contact: findIndex(times.contact),
    follow_through: findIndex(times.follow_through),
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
    pictureSize: swing.pictureSize,
    frames,
    keyFrameIndexes,
    contactTimeMs,
  };
}
