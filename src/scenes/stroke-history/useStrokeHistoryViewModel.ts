import {useState} from 'react';

import {selectStrokeProgress, useAppSelector} from 'data';
import type {StrokeProgress} from 'features/progress';
import type {StrokeId} from 'features/strokes';
import {useSceneNavigation} from 'scenes/routes';
import {useQuotaGate} from 'scenes/shared/useQuotaGate';

interface StrokeHistoryViewModel {
  progress: StrokeProgress;
  /** The analysis whose deletion awaits confirmation. */
  deletionCandidateId: string | null;
  isCheckingQuota: boolean;
  setDeletionCandidateId(analysisId: string | null): void;
  openRecordingGuide(): void;
}

export function useStrokeHistoryViewModel(
  strokeId: StrokeId,
): StrokeHistoryViewModel {
  const navigation = useSceneNavigation();
  const {runWithQuota, isCheckingQuota} = useQuotaGate();
  const [deletionCandidateId, setDeletionCandidateId] = useState<string | null>(
    null,
  );
  return {
    progress: useAppSelector(state => selectStrokeProgress(state, strokeId)),
    deletionCandidateId,
    isCheckingQuota,
    setDeletionCandidateId,
    openRecordingGuide: () =>
      runWithQuota(() => navigation.navigate('RecordingGuide', {strokeId})),
  };
}
