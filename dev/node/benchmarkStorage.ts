import {
  selectInsights,
  selectStrokeProgress,
} from 'data/redux/progressSelectors';
import {createAppStore} from 'data/redux/store';
import {deleteAnalysis} from 'data/redux/thunks/deleteData';
import type {AppStore} from 'data/redux/types';
import {readRating} from 'data/repositories/analysisFiles';
import {writeRecord} from 'data/repositories/analysisRecords';
import {readStoredData} from 'data/repositories/storedData';
import {computeMedian} from 'features/analysis';
import {STROKE_IDS} from 'features/strokes';
import type {Services} from 'services';

import {createFakeServices} from '../fakeServices';
import {buildAnalysis, buildFrame} from '../testing/builders';
import {storeAnalysis, storeState} from '../testing/seedStorage';

const SHORT_HISTORY_COUNT = 30;
const LONG_HISTORY_COUNT = 3000;
const SAMPLE_COUNT = 21;
/** A swing of 1.5 s at 60 fps. */
const SWING_FRAME_COUNT = 90;

const STAGES = ['launch', 'deletion'] as const;
type Durations = Record<(typeof STAGES)[number], number>;

/** Stores one personal best with its files per stroke; the other analyses are records only. */
async function createSeededServices(analysisCount: number): Promise<Services> {
  const services = createFakeServices();
  const frames = Array.from({length: SWING_FRAME_COUNT}, (_, index) =>
    buildFrame(index),
  );
  await storeState(services);
  for (const strokeId of STROKE_IDS) {
    const personalBest = buildAnalysis({id: strokeId, strokeId, score: 100});
    await storeAnalysis(services, personalBest, {frames});
  }
  for (let index = STROKE_IDS.length; index < analysisCount; index++) {
    const strokeId = STROKE_IDS[index % STROKE_IDS.length];
    await writeRecord(services.keyValueStorage, buildAnalysis({strokeId}));
  }
  return services;
}

/** Loads everything that Home and History show. */
async function launchStore(services: Services): Promise<AppStore> {
  const storedData = await readStoredData(services.keyValueStorage);
  const store = await createAppStore(services, storedData);
  selectInsights(store.getState());
  for (const strokeId of STROKE_IDS) {
    const {personalBest} = selectStrokeProgress(store.getState(), strokeId);
    if (personalBest) {
      await readRating(services.fileStore, personalBest.id);
    }
  }
  return store;
}

async function measureDurationsMs(analysisCount: number): Promise<Durations> {
  const services = await createSeededServices(analysisCount);
  const startMs = performance.now();
  const store = await launchStore(services);
  const launchedMs = performance.now();
  await store.dispatch(deleteAnalysis(STROKE_IDS[0]));
  selectInsights(store.getState());
  return {
    launch: launchedMs - startMs,
    deletion: performance.now() - launchedMs,
  };
}

/** Prints the data layer's share of launch and deletion, without rendering or disk I/O. */
export async function benchmarkStorage(): Promise<void> {
  const shortSamples: Durations[] = [];
  const longSamples: Durations[] = [];
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    shortSamples.push(await measureDurationsMs(SHORT_HISTORY_COUNT));
    longSamples.push(await measureDurationsMs(LONG_HISTORY_COUNT));
  }
  console.log(`\nData layer alone, in memory, median of ${SAMPLE_COUNT} runs`);
  for (const stage of STAGES) {
    const shortMs = computeMedian(shortSamples.map(sample => sample[stage]));
    const longMs = computeMedian(longSamples.map(sample => sample[stage]));
    console.log(
      `  ${stage}: ${shortMs.toFixed(1)} ms with ${SHORT_HISTORY_COUNT} analyses, ` +
        `${longMs.toFixed(1)} ms with ${LONG_HISTORY_COUNT} (ratio ${(longMs / shortMs).toFixed(1)})`,
    );
  }
}
