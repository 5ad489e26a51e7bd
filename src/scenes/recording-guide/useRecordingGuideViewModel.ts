import {useEffect} from 'react';

import {preloadModels, useAppDispatch} from 'data';
import type {Handedness, StrokeId} from 'features/strokes';
import {useSceneNavigation} from 'scenes/routes';
import {useClipImport, type ClipImport} from 'scenes/shared/useClipImport';
import {useHandedness} from 'scenes/shared/useHandedness';
import {useQuotaGate} from 'scenes/shared/useQuotaGate';

interface RecordingGuideViewModel extends ClipImport {
  handedness: Handedness;
  isCheckingQuota: boolean;
  openCamera(): void;
}

export function useRecordingGuideViewModel(
  strokeId: StrokeId,
): RecordingGuideViewModel {
  const dispatch = useAppDispatch();
  const navigation = useSceneNavigation();
  const {handedness} = useHandedness();
  const {runWithQuota, isCheckingQuota} = useQuotaGate();
  const clipImport = useClipImport(strokeId);

  useEffect(() => {
    dispatch(preloadModels());
  }, [dispatch]);

  return {
    ...clipImport,
    handedness,
    isCheckingQuota,
    openCamera: () =>
      runWithQuota(() => navigation.navigate('Camera', {strokeId})),
  };
}
