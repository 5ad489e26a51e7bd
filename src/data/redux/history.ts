import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';

import type {AnalysisRecords} from 'data/repositories/analysisRecords';
import {type Analysis, sortOldestFirst} from 'features/history';

import {clearPlayerData, finishAnalysis} from './actions';

const initialState: AnalysisRecords = {analyses: [], unreadableCount: 0};

function omitAnalysis(draft: AnalysisRecords, analysisId: string): Analysis[] {
  // Filtering the draft itself would create a proxy for every record.
  return current(draft).analyses.filter(({id}) => id !== analysisId);
}

/** Mirrors the stored records, oldest first. */
export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    removeFromHistory: (history, {payload}: PayloadAction<string>) => {
      history.analyses = omitAnalysis(history, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(finishAnalysis, (history, {payload}) => {
        // An analysis that finishes at launch is among the loaded records.
        const otherAnalyses = omitAnalysis(history, payload.id);
        history.analyses = sortOldestFirst([...otherAnalyses, payload]);
      })
      .addCase(clearPlayerData, () => initialState),
  selectors: {
    selectAnalyses: history => history.analyses,
    selectUnreadableAnalysisCount: history => history.unreadableCount,
  },
});

export const {removeFromHistory} = historySlice.actions;
export const {selectAnalyses, selectUnreadableAnalysisCount} =
  historySlice.selectors;
