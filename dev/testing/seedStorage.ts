import {saveAnalysis} from 'data/repositories/analysisRepository';
import {
  FORMAT_VERSION,
  type PersistedState,
  STATE_KEY,
} from 'data/repositories/storedData';
import type {StrokeRating} from 'features/analysis';
import type {Analysis} from 'features/history';
import {createFreeEntitlement} from 'features/subscription';
import type {Services} from 'services';

import {buildDoneOutcome} from './builders';

export type StateOverrides = Partial<Omit<PersistedState, 'settings'>> & {
  settings?: Partial<PersistedState['settings']>;
};

/** Stores the record and its files. The rating agrees with the record unless overridden. */
export async function storeAnalysis(
  services: Services,
  analysis: Analysis,
  ratingOverrides: Partial<StrokeRating> = {},
): Promise<void> {
  const {strokeId, handedness, score, worksCriterionId, fixCriterionId} =
    analysis;
  const {rating, poster} = buildDoneOutcome({
    strokeId,
    handedness,
    score,
    worksCriterionId,
    fixCriterionId,
    ...ratingOverrides,
  });
  await saveAnalysis(services, analysis, rating, poster);
  if (analysis.videoPath !== null) {
    await services.fileStore.writeText(analysis.videoPath, 'video');
  }
}

export async function storeAnalyses(
  services: Services,
  analyses: Analysis[],
): Promise<void> {
  for (const analysis of analyses) {
    await storeAnalysis(services, analysis);
  }
}

/** Stores the persisted state of an onboarded player with an unused quota. */
export async function storeState(
  {keyValueStorage}: Services,
  overrides: StateOverrides = {},
  version = FORMAT_VERSION,
): Promise<void> {
  const state: PersistedState = {
    quota: {freeOwnUsed: 0},
    entitlement: createFreeEntitlement(0),
    pendingAnalysis: null,
    ...overrides,
    settings: {
      handedness: 'right',
      language: 'system',
      onboarded: true,
      ...overrides.settings,
    },
  };
  // redux-persist serialises each slice, then the object that holds them.
  const entries = Object.entries({
    ...state,
    _persist: {version, rehydrated: true},
  }).map(([key, slice]) => [key, JSON.stringify(slice)]);
  await keyValueStorage.setItem(
    STATE_KEY,
    JSON.stringify(Object.fromEntries(entries)),
  );
}
