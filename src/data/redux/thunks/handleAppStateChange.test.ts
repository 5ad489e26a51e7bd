import {
  type AppStore,
  selectAnalysis,
  selectFreeOwnUsed,
  selectPendingAnalysis,
} from 'data';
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
import {buildDoneOutcome} from '../../../../dev/testing/builders';
import {
  loadAppStore,
  waitUntilIdle,
} from '../../../../dev/testing/loadAppStore';
import {handleAppStateChange} from './handleAppStateChange';

jest.mock('features/analysis/analyzeClip');
const analyzeClipMock = jest.mocked(analyzeClip);

const UNREADABLE = {status: 'failed', failureReason: 'unreadable'} as const;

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

async function enterBackground() {
  store.dispatch(handleAppStateChange('background'));
  await waitUntilIdle(store);
}

async function enterForeground() {
  store.dispatch(handleAppStateChange('active'));
  await flushPromises();
}

it('resumes the analysis on return', async () => {
  analyzeClipMock.mockImplementationOnce(runUntilAborted);
  const analysisId = await startOwnAnalysis(store);

  await enterBackground();
  await enterForeground();

  expect(getScore(analysisId)).toBe(62);
});

it('fails at no cost after the second interruption', async () => {
  analyzeClipMock.mockImplementation(runUntilAborted);
  await startOwnAnalysis(store);

  await enterBackground();
  await enterForeground();
  await enterBackground();
  await enterForeground();

  expect(getFailure()).toBe('interrupted');
  expect(getFreeOwnUsed()).toBe(0);
});

it('keeps running while the app is only inactive', async () => {
  analyzeClipMock.mockImplementation(runUntilAborted);
  await startOwnAnalysis(store);

  store.dispatch(handleAppStateChange('inactive'));
  await enterForeground();

  expect(analyzeClipMock).toHaveBeenCalledTimes(1);
});

it.each(['inactive', 'background'] as const)(
  'treats a decoder error in app state %s as an interruption',
  async appState => {
    analyzeClipMock.mockImplementationOnce(async () => {
      store.dispatch(handleAppStateChange(appState));
      return UNREADABLE;
    });
    const analysisId = await runOwnAnalysis(store);

    await enterForeground();

    expect(getScore(analysisId)).toBe(62);
  },
);

it('reports a decoder error in the foreground as unreadable', async () => {
  analyzeClipMock.mockResolvedValue(UNREADABLE);

  await runOwnAnalysis(store);

  expect(getFailure()).toBe('unreadable');
});

it('spends no attempt on an import that ends in the background', async () => {
  await enterBackground();

  await runOwnAnalysis(store);

  expect(selectPendingAnalysis(store.getState())?.attemptCount).toBe(0);
});
