import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';

import {
  acceptRecordedClip,
  checkOwnClipAllowed,
  useAppDispatch,
  useAppStateListener,
} from 'data';
import type {StrokeId} from 'features/strokes';
import {useSceneNavigation} from 'scenes/routes';
import {useAnalysisStart} from 'scenes/shared/useAnalysisStart';
import {useClipImport} from 'scenes/shared/useClipImport';
import type {RecordingOutcome} from 'services/camera';

import type {CameraBlocker} from '../useCameraAccess';
import {useRecorder, type Recorder} from './useRecorder';

const SELF_TIMER_OPTIONS_SECONDS = [0, 5, 10];

export interface ViewfinderViewModel {
  recorder: Recorder;
  selfTimerSeconds: number;
  isCameraActive: boolean;
  /** A recorded or picked clip is being moved into private storage. */
  isPreparingClip: boolean;
  canRecord: boolean;
  wasInterrupted: boolean;
  handleCameraReady(): void;
  cycleSelfTimer(): void;
  requestRecording(): void;
  restartRecording(): void;
  startImport(): void;
}

export function useViewfinderViewModel(
  strokeId: StrokeId,
  onBlocked: (blocker: CameraBlocker) => void,
): ViewfinderViewModel {
  const dispatch = useAppDispatch();
  const navigation = useSceneNavigation();
  const isFocused = useIsFocused();
  const {startAnalysis, isStarting} = useAnalysisStart();
  const {startImport, isImporting} = useClipImport(strokeId);
  const {selfTimerSeconds, cycleSelfTimer} = useSelfTimer();
  const recorder = useRecorder(handleOutcome);
  const shouldRestartRef = useRef(false);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isInBackground, setIsInBackground] = useState(false);
  const [isChecking, setIsChecking] = useState(false);
  const [wasInterrupted, setWasInterrupted] = useState(false);

  useAppStateListener(appState => {
    setIsInBackground(appState === 'background');
    if (appState === 'background' && recorder.state.phase === 'countdown') {
      recorder.cancelRecording();
    }
  });

  async function requestRecording(): Promise<void> {
    shouldRestartRef.current = false;
    setWasInterrupted(false);
    setIsChecking(true);
    const allowance = await dispatch(checkOwnClipAllowed());
    setIsChecking(false);
    if (allowance === 'allowed') {
      recorder.startRecording(selfTimerSeconds);
    } else if (allowance === 'storage_full') {
      onBlocked('storage_full');
    } else {
      navigation.navigate('Paywall');
    }
  }

  function restartRecording(): void {
    shouldRestartRef.current = true;
    recorder.cancelRecording();
  }

  function handleOutcome(outcome: RecordingOutcome): void {
    if (!navigation.isFocused()) {
      return;
    }
    if (shouldRestartRef.current) {
      requestRecording();
    } else if (outcome.status === 'recorded') {
      startAnalysis(acceptRecordedClip(strokeId, outcome.clip));
    } else if (outcome.status === 'storage_full') {
      onBlocked('storage_full');
    } else {
      setWasInterrupted(true);
    }
  }

  const isPreparingClip = isStarting || isImporting;
  return {
    recorder,
    selfTimerSeconds,
    isCameraActive: isFocused && !isInBackground && !isImporting,
    isPreparingClip,
    canRecord: isCameraReady && !isChecking && !isPreparingClip,
    wasInterrupted,
    handleCameraReady: () => setIsCameraReady(true),
    cycleSelfTimer,
    requestRecording,
    restartRecording,
    startImport,
  };
}

function useSelfTimer(): Pick<
  ViewfinderViewModel,
  'selfTimerSeconds' | 'cycleSelfTimer'
> {
  const [optionIndex, setOptionIndex] = useState(0);
  return {
    selfTimerSeconds: SELF_TIMER_OPTIONS_SECONDS[optionIndex],
    cycleSelfTimer: () =>
      setOptionIndex((optionIndex + 1) % SELF_TIMER_OPTIONS_SECONDS.length),
  };
}
