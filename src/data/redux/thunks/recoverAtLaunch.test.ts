import {
  type AppStore,
  deleteAllData,
  deleteAnalysis,
  discardAnalysis,
  retryAnalysis,
} from 'data';
import {readRating} from 'data/repositories/analysisFiles';
import {analyzeClip} from 'features/analysis/analyzeClip';

import {
  createFakeServices,
  type FakeServices,
} from '../../../../dev/fakeServices';
import {
  flushPromises,
  runOwnAnalysis,
  runUntilAborted,
  startOwnAnalysis,
} from '../../../../dev/testing/analysisRuns';
import {
  buildAnalysis,
  buildDoneOutcome,
} from '../../../../dev/testing/builders';
import {loadAppStore} from '../../../../dev/testing/loadAppStore';
import {storeState} from '../../../../dev/testing/seedStorage';
import {
  captureStorageSnapshots,
  copyStorage,
} from '../../../../dev/testing/storageSnapshots';

jest.mock('features/analysis/analyzeClip');
const analyzeClipMock = jest.mocked(analyzeClip);
const DONE_OUTCOME = buildDoneOutcome();

let services: FakeServices;
let store: AppStore;

beforeEach(async () => {
  analyzeClipMock.mockReset().mockResolvedValue(DONE_OUTCOME);
  await launchApp(createFakeServices());
});

async function launchApp(launchServices: FakeServices) {
  services = launchServices;
  store = await loadAppStore(services);
  await flushPromises();
}

/** Every analysis has its three files intact, and no other file exists. */
async function expectConsistentStorage() {
  const {fileStore} = services;
  const {history, pendingAnalysis} = store.getState();
  const analysisIds = history.analyses.map(({id}) => id).sort();
  expect(pendingAnalysis).toBeNull();
  expect(history.unreadableCount).toBe(0);
  expect([...fileStore.temporaryFiles]).toEqual([]);
  expect((await fileStore.listDirectory('analyses')).sort()).toEqual(
    analysisIds,
  );
  for (const id of analysisIds) {
    expect(await fileStore.readText(`analyses/${id}/clip.mp4`)).toBe('video');
    expect(await fileStore.readText(`analyses/${id}/poster.jpg`)).toBe('jpeg');
    expect(await readRating(fileStore, id)).toEqual(DONE_OUTCOME.rating);
  }
}

/** Relaunches after a kill at every write, checks storage, and returns the distinct results. */
async function killAtEveryWrite(operation: () => Promise<unknown>) {
  const results = new Map<string, object>();
  for (const snapshot of await captureStorageSnapshots(services, operation)) {
    await launchApp(snapshot);
    await expectConsistentStorage();
    const {history, quota} = store.getState();
    const result = {analysisCount: history.analyses.length, ...quota};
    results.set(JSON.stringify(result), result);
  }
  return [...results.values()];
}

describe('a kill at every write', () => {
  it('leaves an analysis either absent or complete and counted once', async () => {
    expect(await killAtEveryWrite(() => runOwnAnalysis(store))).toEqual([
      {analysisCount: 0, freeOwnUsed: 0},
      {analysisCount: 1, freeOwnUsed: 1},
    ]);
  });

  it('counts a saved analysis once when the recovery is killed too', async () => {
    const analysisId = await runOwnAnalysis(store);
    const pendingAnalysis = {
      ...buildAnalysis({id: analysisId}),
      failure: null,
      attemptCount: 2,
    };
    services = copyStorage(services);
    await storeState(services, {pendingAnalysis, quota: {freeOwnUsed: 0}});

    expect(await killAtEveryWrite(() => launchApp(services))).toEqual([
      {analysisCount: 1, freeOwnUsed: 1},
    ]);
  });

  it('either resumes a cancelled analysis or removes it', async () => {
    analyzeClipMock.mockImplementationOnce(runUntilAborted);
    const analysisId = await startOwnAnalysis(store);

    expect(
      await killAtEveryWrite(() => store.dispatch(discardAnalysis(analysisId))),
    ).toEqual([
      {analysisCount: 1, freeOwnUsed: 1},
      {analysisCount: 0, freeOwnUsed: 0},
    ]);
  });

  it('leaves a deleted analysis either complete or absent', async () => {
    await runOwnAnalysis(store);
    const analysisId = await runOwnAnalysis(store);

    expect(
      await killAtEveryWrite(() => store.dispatch(deleteAnalysis(analysisId))),
    ).toEqual([
      {analysisCount: 2, freeOwnUsed: 2},
      {analysisCount: 1, freeOwnUsed: 2},
    ]);
  });

  it('resets the quota of "Delete all data" only once the analyses are gone', async () => {
    await runOwnAnalysis(store);
    await runOwnAnalysis(store);

    expect(
      await killAtEveryWrite(() => store.dispatch(deleteAllData())),
    ).toEqual([
      {analysisCount: 2, freeOwnUsed: 2},
      {analysisCount: 1, freeOwnUsed: 2},
      {analysisCount: 0, freeOwnUsed: 2},
      {analysisCount: 0, freeOwnUsed: 0},
    ]);
  });
});

describe('a kill during the pipeline', () => {
  beforeEach(async () => {
    analyzeClipMock.mockImplementationOnce(runUntilAborted);
    await startOwnAnalysis(store);
  });

  it('resumes the analysis at the next launch', async () => {
    await launchApp(copyStorage(services));

    expect(store.getState().history.analyses).toHaveLength(1);
  });

  it('fails at no cost after the second kill', async () => {
    analyzeClipMock.mockImplementationOnce(runUntilAborted);

    await launchApp(copyStorage(services));
    await launchApp(copyStorage(services));

    expect(store.getState()).toMatchObject({
      pendingAnalysis: {failure: 'interrupted'},
      quota: {freeOwnUsed: 0},
    });
  });

  it('keeps the clip for a retry after the second kill', async () => {
    analyzeClipMock.mockImplementationOnce(runUntilAborted);
    await launchApp(copyStorage(services));
    await launchApp(copyStorage(services));

    store.dispatch(retryAnalysis());
    await flushPromises();

    expect(store.getState().history.analyses).toHaveLength(1);
    await expectConsistentStorage();
  });

  it('does not resume once the quota is exhausted', async () => {
    const {pendingAnalysis} = store.getState();
    await storeState(services, {pendingAnalysis, quota: {freeOwnUsed: 2}});

    await launchApp(copyStorage(services));

    expect(store.getState().pendingAnalysis?.failure).toBe('quota_exhausted');
  });

  it('does not retry once the quota is exhausted', async () => {
    const {pendingAnalysis} = store.getState();
    await storeState(services, {pendingAnalysis, quota: {freeOwnUsed: 2}});
    await launchApp(copyStorage(services));
    analyzeClipMock.mockClear();

    store.dispatch(retryAnalysis());
    await flushPromises();

    expect(analyzeClipMock).not.toHaveBeenCalled();
  });
});

it('hides a corrupt record and keeps it, its files and the other analyses', async () => {
  const validId = await runOwnAnalysis(store);
  const corruptId = await runOwnAnalysis(store);
  const {fileStore, keyValueStorage} = services;
  keyValueStorage.items.set(`analysis:${corruptId}`, '{"id":');

  await launchApp(copyStorage(services));

  expect(store.getState().history).toMatchObject({
    analyses: [{id: validId}],
    unreadableCount: 1,
  });
  expect(services.keyValueStorage.items.get(`analysis:${corruptId}`)).toBe(
    '{"id":',
  );
  expect(services.fileStore.files).toEqual(fileStore.files);
});
