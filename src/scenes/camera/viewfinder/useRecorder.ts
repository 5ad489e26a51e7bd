import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';

import type {CameraRecorder, RecordingOutcome} from 'services/camera';
import {useServices} from 'services/ServicesContext';
import {useWakeLock} from 'services/useWakeLock';

export const MIN_DURATION_SECONDS = 3;
export const MAX_DURATION_SECONDS = 10;
export const MS_PER_SECOND = 1000;

export type RecorderState =
  | {phase: 'idle'}
  | {phase: 'countdown'; remainingSeconds: number}
  | {phase: 'recording'; elapsedSeconds: number};

export interface Recorder {
  /** Pass to `CameraView`. */
  cameraRef: RefObject<CameraRecorder | null>;
  state: RecorderState;
  startRecording(delaySeconds: number): void;
  stopRecording(): void;
  /** Ends the countdown, or discards the running recording. */
  cancelRecording(): void;
}

export function useRecorder(
  hasTorch: boolean,
  onOutcome: (outcome: RecordingOutcome) => void,
): Recorder {
  const {haptics} = useServices();
  const cameraRef = useRef<CameraRecorder>(null);
  const [state, setState] = useState<RecorderState>({phase: 'idle'});
  useWakeLock(state.phase !== 'idle');

  function showCountdown(remainingSeconds: number): void {
    setState({phase: 'countdown', remainingSeconds});
    // A player who films alone faces the back of the phone.
    if (hasTorch) {
      cameraRef.current?.blinkTorch();
    }
  }

  async function startRecording(delaySeconds: number): Promise<void> {
    if (delaySeconds > 0) {
      return showCountdown(delaySeconds);
    }
    haptics.playEffect('impact');
    setState({phase: 'recording', elapsedSeconds: 0});
    const outcome = await cameraRef.current?.recordClip(
      MAX_DURATION_SECONDS * MS_PER_SECOND,
    );
    setState({phase: 'idle'});
    onOutcome(outcome ?? {status: 'interrupted'});
  }

  function cancelRecording(): void {
    if (state.phase === 'recording') {
      cameraRef.current?.cancelRecording();
    } else {
      setState({phase: 'idle'});
    }
  }

  const advanceOneSecond = useEffectEvent(() => {
    if (state.phase === 'countdown') {
      startRecording(state.remainingSeconds - 1);
    } else {
      setState(current =>
        current.phase === 'recording'
          ? {...current, elapsedSeconds: current.elapsedSeconds + 1}
          : current,
      );
    }
  });

  useEffect(() => {
    if (state.phase !== 'idle') {
      const interval = setInterval(() => advanceOneSecond(), MS_PER_SECOND);
      return () => clearInterval(interval);
    }
  }, [state.phase]);

  return {
    cameraRef,
    state,
    startRecording,
    stopRecording: () => cameraRef.current?.stopRecording(),
    cancelRecording,
  };
}
