import {STROKES} from 'features/strokes';

import {createFakeClipDecoder} from '../../../../dev/fakeClipDecoder';
import {
  buildObservation,
  buildTrack,
  CONTACT_TIME_MS,
  FOREHAND,
} from '../../../../dev/testing/syntheticSwing';
import {buildUniformFrame} from '../../../../dev/testing/testFrames';
import {estimatePose} from '../inference/estimatePose';
import {locateRacket} from '../inference/locateRacket';
import {createRangeAround, selectInRange} from '../math/timeSeries';
import {PictureReader} from '../sampling/PictureReader';
import {selectPlayer} from '../scanning/selectPlayer';
import {trackSwing} from './trackSwing';

jest.mock('../inference/estimatePose');
jest.mock('../inference/locateRacket');

const distinctFrames = [100, 150].map(luma => buildUniformFrame([luma]));

async function trackForehand({repeatCount = 1} = {}) {
  jest
    .mocked(estimatePose)
    .mockImplementation(async (_, {frame}) =>
      buildObservation(FOREHAND, frame.timeMs),
    );
  jest
    .mocked(locateRacket)
    .mockImplementation(
      async (_, {frame}) => buildObservation(FOREHAND, frame.timeMs).racket,
    );
  const decoder = createFakeClipDecoder({
    durationMs: 2300,
    framesPerSecond: 50,
    getFrame: frameIndex =>
      distinctFrames[Math.floor(frameIndex / repeatCount) % 2],
  });
  const reader = await PictureReader.openClip(decoder, 'clip.mp4', false);
  const context = {reader, models: {}, progress: {reportFrame: () => {}}};
  return trackSwing(
    context,
    selectPlayer([buildTrack(FOREHAND)], STROKES.forehand),
    STROKES.forehand,
  );
}

function listTimesNearContact(samples) {
  return selectInRange(samples, createRangeAround(CONTACT_TIME_MS, 40)).map(
    ({timeMs}) => timeMs,
  );
}

it('observes every frame near contact once', async () => {
  const {observations} = await trackForehand();

  expect(listTimesNearContact(observations)).toEqual([
    1460, 1480, 1500, 1520, 1540,
  ]);
});

it("observes under half of the swing's frames", async () => {
  const {observations, frameTimes} = await trackForehand();

  expect(observations.length).toBeLessThan(frameTimes.length / 2);
});

it('does not observe repeated frames', async () => {
  const {observations} = await trackForehand({repeatCount: 2});

  expect(listTimesNearContact(observations)).toEqual([1480, 1520]);
});
