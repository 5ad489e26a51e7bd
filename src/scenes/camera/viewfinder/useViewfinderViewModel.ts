import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';

import {checkOwnClipAllowed, useAppDispatch, useAppStateListener} from 'data';
import type {StrokeId} from 'features/strokes';
import {useSceneNavigation} from 'scenes/routes';
import {useClipImport} from 'scenes/shared/useClipImport';
import type {CameraCapabilities, RecordingOutcome} from 'services/camera';

import type {CameraBlocker} from '../useCameraAccess';
import {
  useRecordingSaver,
  type RecordingSaver,
} from './unsaved-recording/useRecordingSaver';
import {useRecorder, type Recorder} from './useRecorder';

const SELF_TIMER_OPTIONS_SECONDS = [0, 5, 10];

export interface ViewfinderViewModel {
  recorder: Recorder;
  saver: RecordingSaver;
  selfTimerSeconds: number;
  /** The self-timer is set, and the torch will blink during it. */
  hasTorchCountdown: boolean;
  isCameraActive: boolean;
  /** A recorded or picked clip is being moved into private storage. */
  isPreparingClip: boolean;
  canRecord: boolean;
  wasInterrupted: boolean;
  handleCameraReady(capabilities: CameraCapabilities): void;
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
  const saver = useRecordingSaver(strokeId);
  const {startImport, isImporting} = useClipImport(strokeId);
  const {selfTimerSeconds, cycleSelfTimer} = useSelfTimer();
  const [capabilities, setCapabilities] = useState<CameraCapabilities>();
  const isCameraReady = capabilities !== undefined;
  const hasTorch = capabilities?.hasTorch ?? false;
  const recorder = useRecorder(hasTorch, handleOutcome);
  const shouldRestartRef = useRef(false);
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
      saver.saveRecording(outcome.clip);
    } else if (outcome.status === 'storage_full') {
      onBlocked('storage_full');
    } else {
      setWasInterrupted(true);
    }
  }

  const isPreparingClip = saver.isSaving || isImporting;
  return {
    recorder,
    saver,
    selfTimerSeconds,
    hasTorchCountdown: hasTorch && selfTimerSeconds > 0,
    isCameraActive:
      isFocused && !isInBackground && !isImporting && !saver.unsavedRecording,
    isPreparingClip,
    canRecord: isCameraReady && !isChecking && !isPreparingClip,
    wasInterrupted,
    handleCameraReady: setCapabilities,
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
