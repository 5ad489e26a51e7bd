import {useState} from 'react';

import {
  selectInsights,
  selectIsPro,
  startReferenceAnalysis,
  useAppSelector,
} from 'data';
import type {StrokeId} from 'features/strokes';
import {useSceneNavigation} from 'scenes/routes';
import {useAnalysisStart} from 'scenes/shared/useAnalysisStart';
import {useQuotaGate} from 'scenes/shared/useQuotaGate';

interface StrokePickerViewModel {
  strokeId: StrokeId;
  isPro: boolean;
  isCheckingQuota: boolean;
  isStartingReference: boolean;
  selectStroke(strokeId: StrokeId): void;
  openRecordingGuide(): void;
  analyzeReference(): void;
}

export function useStrokePickerViewModel(): StrokePickerViewModel {
  const navigation = useSceneNavigation();
  const {runWithQuota, isCheckingQuota} = useQuotaGate();
  const {startAnalysis, isStarting} = useAnalysisStart();
  const latestAnalysis = useAppSelector(selectInsights).focusNext;
  const [strokeId, selectStroke] = useState(
    latestAnalysis?.strokeId ?? 'forehand',
  );
  return {
    strokeId,
    isPro: useAppSelector(selectIsPro),
    isCheckingQuota,
    isStartingReference: isStarting,
    selectStroke,
    openRecordingGuide: () =>
      runWithQuota(() => navigation.navigate('RecordingGuide', {strokeId})),
    analyzeReference: () => startAnalysis(startReferenceAnalysis(strokeId)),
  };
}
