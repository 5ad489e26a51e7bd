import {createSlice} from '@reduxjs/toolkit';

import type {PersistedState} from 'data/repositories/storedData';
import type {Analysis} from 'features/history';
import {FREE_ANALYSIS_LIMIT} from 'features/subscription';

import {clearPlayerData, finishAnalysis} from './actions';

type Quota = PersistedState['quota'];

const initialState: Quota = {freeOwnUsed: 0};

function countAnalysis(quota: Quota, {source}: Analysis): Quota {
  return source === 'own'
    ? {freeOwnUsed: Math.min(quota.freeOwnUsed + 1, FREE_ANALYSIS_LIMIT)}
    : quota;
}

/** Returns the quota that `analyses` have used; it misses deleted analyses. */
export function deriveQuota(analyses: Analysis[]): Quota {
  return analyses.reduce(countAnalysis, initialState);
}

export const quotaSlice = createSlice({
  name: 'quota',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(finishAnalysis, (quota, {payload}) =>
        countAnalysis(quota, payload),
      )
      .addCase(clearPlayerData, () => initialState),
  selectors: {selectFreeOwnUsed: quota => quota.freeOwnUsed},
});

export const {selectFreeOwnUsed} = quotaSlice.selectors;
