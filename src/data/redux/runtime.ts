import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {AnalysisProgress} from 'features/analysis';

import {beginAnalysis, countAttempt} from './pendingAnalysis';
import {retrySave} from './settings';

/** State that ends with the process. */
interface RuntimeState {
  isAppActive: boolean;
  /** A clip is being picked or moved into storage. */
  isStartingAnalysis: boolean;
  analysisProgress: AnalysisProgress | null;
  /** The last write of the persisted slices failed. */
  hasSaveError: boolean;
}

const initialState: RuntimeState = {
  isAppActive: true,
  isStartingAnalysis: false,
  analysisProgress: null,
  hasSaveError: false,
};

function clearProgress(runtime: RuntimeState): void {
  runtime.analysisProgress = null;
}

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    updateRuntime: (
      runtime,
      {payload}: PayloadAction<Partial<RuntimeState>>,
    ) => {
      Object.assign(runtime, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(beginAnalysis, clearProgress)
      .addCase(countAttempt, clearProgress)
      .addCase(retrySave, runtime => {
        runtime.hasSaveError = false;
      }),
  selectors: {
    selectAnalysisProgress: runtime => runtime.analysisProgress,
    selectHasSaveError: runtime => runtime.hasSaveError,
  },
});

export const {updateRuntime} = runtimeSlice.actions;
export const {selectAnalysisProgress, selectHasSaveError} =
  runtimeSlice.selectors;
