import {
  purchasePlan,
  retryAnalysis,
  selectAnalysis,
  selectAnalysisProgress,
  selectFreeOwnUsed,
  selectHistoryEntry,
  selectPendingAnalysis,
  selectSettings,
  startReferenceAnalysis,
  type AppStore,
} from 'data';
import {analyzeClip} from 'features/analysis/analyzeClip';

import {
  createFakeServices,
  type FakeServices,
} from '../../../../dev/fakeServices';
import {
  runOwnAnalysis,
  runUntilAborted,
  startOwnAnalysis,
} from '../../../../dev/testing/analysisRuns';
import {buildDoneOutcome} from '../../../../dev/testing/builders';
import {
  loadAppStore,
  waitUntilIdle,
} from '../../../../dev/testing/loadAppStore';

jest.mock('features/analysis/analyzeClip');
const analyzeClipMock = jest.mocked(analyzeClip);

const NO_RACKET = {status: 'failed', failureReason: 'no_racket'} as const;

let services: FakeServices;
let store: AppStore;

beforeEach(async () => {
  analyzeClipMock.mockReset().mockResolvedValue(buildDoneOutcome({score: 62}));
  services = createFakeServices();
  store = await loadAppStore(services);
});

const getFailure = () => selectPendingAnalysis(store.getState())?.failure;
const getFreeOwnUsed = () => selectFreeOwnUsed(store.getState());
const getScore = (id: string) => selectAnalysis(store.getState(), id)?.score;

it('reports +7 and a new best for scores of 55 and then 62', async () => {
  analyzeClipMock.mockResolvedValueOnce(buildDoneOutcome({score: 55}));
  await runOwnAnalysis(store);

  const analysisId = await runOwnAnalysis(store);

  const entry = selectHistoryEntry(store.getState(), analysisId);
  expect(entry).toMatchObject({delta: 7, isPersonalBest: true});
});

it('publishes the progress of the pipeline', async () => {
  const progress = {
    stage: 'tracking',
    processedFrameCount: 81,
    totalFrameCount: 135,
    pictureSize: {width: 1080, height: 1920},
    frame: null,
  } as const;
  analyzeClipMock.mockImplementation(runUntilAborted);
  await startOwnAnalysis(store);

  analyzeClipMock.mock.lastCall?.[0].onProgress?.(progress);

  expect(selectAnalysisProgress(store.getState())).toEqual(progress);
});

describe('quota', () => {
  it('counts each finished own analysis, up to 2', async () => {
    await store.dispatch(purchasePlan('yearly'));
    const counts = [];

    for (let index = 0; index < 3; index++) {
      await runOwnAnalysis(store);
      counts.push(getFreeOwnUsed());
    }

    expect(counts).toEqual([1, 2, 2]);
  });

  it('does not count a reference analysis', async () => {
    await store.dispatch(startReferenceAnalysis('forehand'));
    await waitUntilIdle(store);

    expect(store.getState().history.analyses).toHaveLength(1);
    expect(getFreeOwnUsed()).toBe(0);
  });

  it('does not count a failed analysis', async () => {
    analyzeClipMock.mockResolvedValue(NO_RACKET);

    await runOwnAnalysis(store);

    expect(getFailure()).toBe('no_racket');
    expect(getFreeOwnUsed()).toBe(0);
  });
});

describe('failures', () => {
  it('retries with the other racket arm', async () => {
    analyzeClipMock.mockResolvedValueOnce(NO_RACKET);
    await runOwnAnalysis(store);

    store.dispatch(retryAnalysis({handedness: 'left'}));
    await waitUntilIdle(store);

    expect(analyzeClipMock.mock.lastCall?.[0].handedness).toBe('left');
  });

  it('saves the racket arm of a retry as the setting', async () => {
    analyzeClipMock.mockResolvedValueOnce(NO_RACKET);
    await runOwnAnalysis(store);

    store.dispatch(retryAnalysis({handedness: 'left'}));
    await waitUntilIdle(store);

    expect(selectSettings(store.getState()).handedness).toBe('left');
  });

  it('retries the clip as another stroke', async () => {
    analyzeClipMock.mockResolvedValueOnce({
      status: 'failed',
      failureReason: 'wrong_stroke',
    });
    const analysisId = await runOwnAnalysis(store);

    store.dispatch(retryAnalysis({strokeId: 'bandeja'}));
    await waitUntilIdle(store);

    const analysis = selectAnalysis(store.getState(), analysisId);
    expect(analysis?.strokeId).toBe('bandeja');
  });

  it('fails with unexpected_error when the pipeline rejects', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    analyzeClipMock.mockRejectedValue(new Error('inference failed'));

    await runOwnAnalysis(store);

    expect(getFailure()).toBe('unexpected_error');
  });

  it('keeps only the clip when storage runs out during the save', async () => {
    analyzeClipMock.mockImplementation(async () => {
      services.fileStore.setFreeBytes(0);
      return buildDoneOutcome();
    });

    const analysisId = await runOwnAnalysis(store);

    const paths = [...services.fileStore.files.keys()];
    expect(getFailure()).toBe('storage_full');
    expect(paths).toEqual([`analyses/${analysisId}/clip.mp4`]);
  });

  it('finishes on retry after the record write was rejected', async () => {
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
    setItem.mockRejectedValue(new Error('EIO'));
    const analysisId = await runOwnAnalysis(store);
    expect(getFailure()).toBe('save_failed');
    setItem.mockRestore();

    store.dispatch(retryAnalysis());
    await waitUntilIdle(store);

    expect(getScore(analysisId)).toBe(62);
    expect(getFreeOwnUsed()).toBe(1);
  });

  it('refuses to save a rating that could not be read back', async () => {
    analyzeClipMock.mockResolvedValue(buildDoneOutcome({contactTimeMs: NaN}));

    await runOwnAnalysis(store);

    expect(getFailure()).toBe('save_failed');
  });
});
