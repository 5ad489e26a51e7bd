import {
  deleteAllData,
  deleteAnalysis,
  discardAnalysis,
  purchasePlan,
  selectAnalysis,
  selectFreeOwnUsed,
  selectStrokeProgress,
  startReferenceAnalysis,
  updateSettings,
  type AppStore,
} from 'data';
import {listRecordIds} from 'data/repositories/analysisRecords';
import {readStoredData} from 'data/repositories/storedData';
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

let services: FakeServices;
let store: AppStore;

beforeEach(async () => {
  analyzeClipMock.mockReset().mockResolvedValue(buildDoneOutcome({score: 62}));
  services = createFakeServices();
  store = await loadAppStore(services);
});

async function listStoredEntries() {
  const {fileStore, keyValueStorage} = services;
  return [
    ...(await listRecordIds(keyValueStorage)),
    ...(await fileStore.listDirectory('analyses')),
    ...fileStore.files.keys(),
    ...fileStore.temporaryFiles,
  ];
}

describe('discardAnalysis', () => {
  it('aborts the pipeline synchronously', async () => {
    analyzeClipMock.mockImplementation(runUntilAborted);
    const analysisId = await startOwnAnalysis(store);

    store.dispatch(discardAnalysis(analysisId));

    expect(analyzeClipMock.mock.lastCall?.[0].signal?.aborted).toBe(true);
  });

  it('leaves no file, no record and nothing to resume', async () => {
    analyzeClipMock.mockImplementation(runUntilAborted);
    const analysisId = await startOwnAnalysis(store);

    await store.dispatch(discardAnalysis(analysisId));

    expect(await listStoredEntries()).toEqual([]);
    const relaunchedStore = await loadAppStore(services);
    expect(relaunchedStore.getState().pendingAnalysis).toBeNull();
  });

  it('stores the discard of a failed analysis before it removes the clip', async () => {
    analyzeClipMock.mockResolvedValue({
      status: 'failed',
      failureReason: 'too_dark',
    });
    const analysisId = await runOwnAnalysis(store);
    let stateAtRemoval;
    jest
      .spyOn(services.fileStore, 'removePath')
      .mockImplementation(async () => {
        stateAtRemoval = (await readStoredData(services.keyValueStorage)).state;
      });

    await store.dispatch(discardAnalysis(analysisId));

    expect(stateAtRemoval).toMatchObject({pendingAnalysis: null});
  });

  it('neither keeps nor counts an analysis that is cancelled during its save', async () => {
    let resolveWrite = () => {};
    jest
      .spyOn(services.imageEncoder, 'writeJpeg')
      .mockReturnValue(new Promise(resolve => (resolveWrite = resolve)));
    const analysisId = await startOwnAnalysis(store);

    store.dispatch(discardAnalysis(analysisId));
    resolveWrite();
    await waitUntilIdle(store);

    expect(await listStoredEntries()).toEqual([]);
    expect(selectFreeOwnUsed(store.getState())).toBe(0);
  });

  it('does not apply the late outcome of a cancelled run to the next analysis', async () => {
    let failFirstRun = () => {};
    analyzeClipMock.mockReturnValueOnce(
      new Promise(resolve => {
        failFirstRun = () =>
          resolve({status: 'failed', failureReason: 'too_dark'});
      }),
    );
    store.dispatch(discardAnalysis(await startOwnAnalysis(store)));

    const nextStart = store.dispatch(startReferenceAnalysis('forehand'));
    failFirstRun();
    await nextStart;
    await waitUntilIdle(store);

    expect(store.getState().history.analyses).toMatchObject([
      {source: 'template', score: 62},
    ]);
  });

  it('does not remove a finished analysis', async () => {
    const analysisId = await runOwnAnalysis(store);
    const expectedEntries = await listStoredEntries();

    await store.dispatch(discardAnalysis(analysisId));

    expect(await listStoredEntries()).toEqual(expectedEntries);
  });
});

describe('deleteAnalysis', () => {
  it('removes the record and its files', async () => {
    await store.dispatch(deleteAnalysis(await runOwnAnalysis(store)));

    expect(await listStoredEntries()).toEqual([]);
  });

  it('does not refund the free analysis', async () => {
    await store.dispatch(deleteAnalysis(await runOwnAnalysis(store)));

    const relaunchedStore = await loadAppStore(services);
    expect(selectFreeOwnUsed(relaunchedStore.getState())).toBe(1);
  });

  it('replaces a deleted best of 62 with the next best of 55', async () => {
    analyzeClipMock.mockResolvedValueOnce(buildDoneOutcome({score: 55}));
    await runOwnAnalysis(store);

    await store.dispatch(deleteAnalysis(await runOwnAnalysis(store)));

    const {personalBest} = selectStrokeProgress(store.getState(), 'forehand');
    expect(personalBest?.score).toBe(55);
  });

  it('keeps the analysis complete when its record cannot be removed', async () => {
    const analysisId = await runOwnAnalysis(store);
    const expectedEntries = await listStoredEntries();
    jest
      .spyOn(services.keyValueStorage, 'removeItem')
      .mockRejectedValue(new Error('EIO'));

    expect(await store.dispatch(deleteAnalysis(analysisId))).toBe('failed');
    expect(selectAnalysis(store.getState(), analysisId)?.score).toBe(62);
    expect(await listStoredEntries()).toEqual(expectedEntries);
  });
});

describe('deleteAllData', () => {
  it('removes finished, corrupt and running analyses and temporary files', async () => {
    await runOwnAnalysis(store);
    services.keyValueStorage.items.set('analysis:corrupt', '{');
    analyzeClipMock.mockImplementation(runUntilAborted);
    await startOwnAnalysis(store);
    services.fileStore.createTemporaryClip();

    expect(await store.dispatch(deleteAllData())).toBe('deleted');
    expect(await listStoredEntries()).toEqual([]);
  });

  it('resets the quota and keeps entitlement and settings', async () => {
    store.dispatch(updateSettings({language: 'de'}));
    await store.dispatch(purchasePlan('yearly'));
    await runOwnAnalysis(store);

    await store.dispatch(deleteAllData());

    const relaunchedStore = await loadAppStore(services);
    expect(relaunchedStore.getState()).toMatchObject({
      quota: {freeOwnUsed: 0},
      entitlement: {isPro: true, plan: 'yearly'},
      settings: {language: 'de'},
    });
  });

  it('reports a failure while clips remain', async () => {
    await runOwnAnalysis(store);
    jest
      .spyOn(services.fileStore, 'removePath')
      .mockRejectedValue(new Error('EIO'));

    expect(await store.dispatch(deleteAllData())).toBe('failed');
  });
});
