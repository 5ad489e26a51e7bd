import {useCallback, useState} from 'react';

import {selectStrokeProgress, useAppSelector} from 'data';
import type {StrokeProgress} from 'features/progress';
import type {StrokeId} from 'features/strokes';
import {useSceneNavigation} from 'scenes/routes';
import {useQuotaGate} from 'scenes/shared/useQuotaGate';

interface StrokeHistoryViewModel {
  progress: StrokeProgress;
  /** The analysis whose deletion awaits confirmation. */
  deletionCandidateId: string | null;
  /** The analysis whose row shows its delete action. */
  openRowId: string | null;
  isCheckingQuota: boolean;
  setRowOpen(analysisId: string, isOpen: boolean): void;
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
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const setRowOpen = useCallback((analysisId: string, isOpen: boolean) => {
    if (isOpen) {
      setOpenRowId(analysisId);
    } else {
      setOpenRowId(currentId => (currentId === analysisId ? null : currentId));
    }
  }, []);

  return {
    progress: useAppSelector(state => selectStrokeProgress(state, strokeId)),
    deletionCandidateId,
    openRowId,
    isCheckingQuota,
    setRowOpen,
    setDeletionCandidateId,
    openRecordingGuide: () =>
      runWithQuota(() => navigation.navigate('RecordingGuide', {strokeId})),
  };
}
