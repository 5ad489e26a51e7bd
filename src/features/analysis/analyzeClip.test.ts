import {createFakeClipDecoder} from '../../../dev/fakeClipDecoder';
import {createInferenceMeter} from '../../../dev/node/inferenceMeter';
import {nodeModelRuntime} from '../../../dev/node/nodeModelRuntime';
import {
  buildUniformFrame,
  loadRenderedFrame,
} from '../../../dev/testing/testFrames';
import {analyzeClip} from './analyzeClip';
import {loadAnalysisModels} from './loadAnalysisModels';
import type {AnalysisRequest} from './types';

const playerFrame = loadRenderedFrame('bandejaPreparation');
const darkFrame = buildUniformFrame([40]);
const NO_INFERENCES = {detector: 0, poseLite: 0, poseFull: 0, racket: 0};

async function createAnalysis(clipOverrides = {}) {
  const decoder = createFakeClipDecoder({
    durationMs: 1600,
    framesPerSecond: 25,
    getFrame: () => playerFrame,
    ...clipOverrides,
  });
  const {models, counts} = createInferenceMeter(
    await loadAnalysisModels(nodeModelRuntime),
  );
  const request: AnalysisRequest = {
    clipPath: 'clip.mp4',
    strokeId: 'bandeja',
    handedness: 'right',
    decoder,
    models,
  };
  return {request, decoder, counts};
}

it.each([
  ['too_short', {durationMs: 1499}],
  ['too_long', {durationMs: 15001}],
  ['too_dark', {getFrame: () => darkFrame}],
])('fails with %s before any inference', async (failureReason, clip) => {
  const {request, counts} = await createAnalysis(clip);

  expect(await analyzeClip(request)).toMatchObject({failureReason});
  expect(counts).toEqual(NO_INFERENCES);
});

it('fails with no_person when the picture is empty', async () => {
  const greyFrame = buildUniformFrame([128]);
  const {request} = await createAnalysis({getFrame: () => greyFrame});

  expect(await analyzeClip(request)).toMatchObject({
    failureReason: 'no_person',
  });
});

it('fails with no_swing when the player stands still', async () => {
  const {request} = await createAnalysis();

  expect(await analyzeClip(request)).toMatchObject({failureReason: 'no_swing'});
});

it('does not take a dark first frame for a dark clip', async () => {
  const {request} = await createAnalysis({
    getFrame: frameIndex => (frameIndex === 0 ? darkFrame : playerFrame),
  });

  expect(await analyzeClip(request)).toMatchObject({failureReason: 'no_swing'});
});

it('fails with unreadable when the clip cannot be opened', async () => {
  const {request} = await createAnalysis();
  const decoder = {openClip: () => Promise.reject(new Error('no video track'))};

  expect(await analyzeClip({...request, decoder})).toMatchObject({
    failureReason: 'unreadable',
  });
});

it('fails with unreadable when decoding breaks off', async () => {
  const {request} = await createAnalysis({
    getFrame(frameIndex) {
      if (frameIndex > 10) {
        throw new Error('corrupt packet');
      }
      return playerFrame;
    },
  });

  expect(await analyzeClip(request)).toMatchObject({
    failureReason: 'unreadable',
  });
});

it('rejects on a model error, which is no fault of the clip', async () => {
  const {request} = await createAnalysis();
  request.models.detector.run = () =>
    Promise.reject(new Error('out of memory'));

  await expect(analyzeClip(request)).rejects.toThrow('out of memory');
});

it('reports each scanned frame with its skeleton', async () => {
  const {request} = await createAnalysis();
  const onProgress = jest.fn();

  await analyzeClip({...request, onProgress});

  const reports = onProgress.mock.calls.map(
    ([{processedFrameCount, frame}]) => [processedFrameCount, frame.timeMs],
  );
  expect(reports.slice(0, 3)).toEqual([
    [1, 0],
    [2, 280],
    [3, 560],
  ]);
});

describe('when cancelled after the first frame', () => {
  async function cancelAnalysis() {
    const analysis = await createAnalysis();
    const controller = new AbortController();
    const outcome = await analyzeClip({
      ...analysis.request,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    return {...analysis, outcome};
  }

  it('resolves to cancelled', async () => {
    expect((await cancelAnalysis()).outcome).toEqual({status: 'cancelled'});
  });

  it('starts no further inference', async () => {
    expect((await cancelAnalysis()).counts).toEqual({
      ...NO_INFERENCES,
      detector: 1,
      poseLite: 1,
    });
  });

  it('closes the clip', async () => {
    expect((await cancelAnalysis()).decoder.openClipCount).toBe(0);
  });
});
