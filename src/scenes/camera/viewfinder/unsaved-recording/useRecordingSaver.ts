import {useState} from 'react';

import {acceptRecordedClip, discardTemporaryClips, useAppDispatch} from 'data';
import type {StrokeId} from 'features/strokes';
import {useAnalysisStart} from 'scenes/shared/useAnalysisStart';
import type {TemporaryClip} from 'services/clipPicker';

interface UnsavedRecording {
  clip: TemporaryClip;
  isStorageFull: boolean;
}

export interface RecordingSaver {
  isSaving: boolean;
  /** The recording whose save has failed; null once the player discards it. */
  unsavedRecording: UnsavedRecording | null;
  /** Moves `clip` into private storage and starts its analysis. */
  saveRecording(clip: TemporaryClip): void;
  discardRecording(): void;
}

export function useRecordingSaver(strokeId: StrokeId): RecordingSaver {
  const dispatch = useAppDispatch();
  const {startAnalysis, isStarting} = useAnalysisStart();
  const [unsavedRecording, setUnsavedRecording] =
    useState<UnsavedRecording | null>(null);

  return {
    isSaving: isStarting,
    unsavedRecording,
    saveRecording: clip =>
      startAnalysis(acceptRecordedClip(strokeId, clip), failure =>
        setUnsavedRecording({clip, isStorageFull: failure === 'storage_full'}),
      ),
    discardRecording() {
      setUnsavedRecording(null);
      dispatch(discardTemporaryClips());
    },
  };
}
