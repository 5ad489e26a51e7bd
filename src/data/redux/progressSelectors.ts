import {createSelector} from '@reduxjs/toolkit';

import type {Analysis} from 'features/history';
import {
  computeInsights,
  computeStrokeProgress,
  type HistoryEntry,
  type Insights,
} from 'features/progress';
import {STROKE_IDS, type StrokeId} from 'features/strokes';

import {selectAnalyses} from './history';
import type {RootState} from './types';

export const selectAnalysis = createSelector(
  [selectAnalyses, (_: RootState, analysisId: string) => analysisId],
  (analyses, analysisId): Analysis | undefined =>
    analyses.find(({id}) => id === analysisId),
);

export const selectStrokeProgress = createSelector(
  [selectAnalyses, (_: RootState, strokeId: StrokeId) => strokeId],
  computeStrokeProgress,
);

export const selectInsights: (state: RootState) => Insights = createSelector(
  STROKE_IDS.map(
    strokeId => (state: RootState) => selectStrokeProgress(state, strokeId),
  ),
  (...strokes) => computeInsights(strokes),
);

export function selectHistoryEntry(
  state: RootState,
  analysisId: string,
): HistoryEntry | undefined {
  const analysis = selectAnalysis(state, analysisId);
  return (
    analysis &&
    selectStrokeProgress(state, analysis.strokeId).history.find(
      entry => entry.analysis === analysis,
    )
  );
}
