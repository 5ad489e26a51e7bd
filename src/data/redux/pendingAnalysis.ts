import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {
  AnalysisFailure,
  AnalysisInput,
  PendingAnalysis,
} from 'features/history';

import {finishAnalysis} from './actions';

export const pendingAnalysisSlice = createSlice({
  name: 'pendingAnalysis',
  initialState: null as PendingAnalysis | null,
  reducers: {
    beginAnalysis: (_, {payload}: PayloadAction<AnalysisInput>) => ({
      ...payload,
      failure: null,
      attemptCount: 0,
    }),
    countAttempt: pending =>
      pending && {...pending, attemptCount: pending.attemptCount + 1},
    failAnalysis: (pending, {payload}: PayloadAction<AnalysisFailure>) =>
      pending && {...pending, failure: payload},
    clearPendingAnalysis: () => null,
  },
  extraReducers: builder => builder.addCase(finishAnalysis, () => null),
  selectors: {selectPendingAnalysis: pending => pending},
});

export const {beginAnalysis, countAttempt, failAnalysis, clearPendingAnalysis} =
  pendingAnalysisSlice.actions;
export const {selectPendingAnalysis} = pendingAnalysisSlice.selectors;
