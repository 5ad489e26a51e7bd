import {useEffect, useEffectEvent, useImperativeHandle} from 'react';

import type {
  CameraPermission,
  CameraRecorder,
  CameraService,
  CameraViewProps,
  RecordingOutcome,
} from 'services/camera';

import type {FakeFileStore} from './fakeFileStore';

interface FakeCameraOptions {
  permission: CameraPermission;
  /** The player's answer to the permission prompt. */
  requestedPermission: CameraPermission;
  isAvailable: boolean;
  hasTorch: boolean;
}

export interface FakeCamera extends CameraService {
  setOptions(options: Partial<FakeCameraOptions>): void;
  /** Ends the running recording, as the platform does. */
  endRecording(status: RecordingOutcome['status']): void;
  getTorchBlinkCount(): number;
}

export function createFakeCamera(fileStore: FakeFileStore): FakeCamera {
  const options: FakeCameraOptions = {
    permission: 'granted',
    requestedPermission: 'granted',
    isAvailable: true,
    hasTorch: true,
  };
  let torchBlinkCount = 0;
  let resolveRecording: ((outcome: RecordingOutcome) => void) | null = null;
  let durationTimer: ReturnType<typeof setTimeout> | undefined;

  function endRecording(status: RecordingOutcome['status']): void {
    clearTimeout(durationTimer);
    resolveRecording?.(
      status === 'recorded'
        ? {status, clip: fileStore.createTemporaryClip()}
        : {status},
    );
    resolveRecording = null;
  }

  const recorder: CameraRecorder = {
    recordClip: maxDurationMs =>
      new Promise(resolve => {
        resolveRecording = resolve;
        durationTimer = setTimeout(recorder.stopRecording, maxDurationMs);
      }),
    stopRecording: () => endRecording('recorded'),
    cancelRecording: () => endRecording('cancelled'),
    blinkTorch() {
      torchBlinkCount += 1;
    },
  };

  function CameraView(props: CameraViewProps): null {
    const {ref, isActive, onReady, onUnavailable} = props;
    useImperativeHandle(ref, () => recorder, []);
    const reportStart = useEffectEvent(() =>
      options.isAvailable
        ? onReady({hasTorch: options.hasTorch})
        : onUnavailable(),
    );
    useEffect(() => {
      if (isActive) {
        reportStart();
      }
    }, [isActive]);
    return null;
  }

  return {
    CameraView,
    endRecording,
    getTorchBlinkCount: () => torchBlinkCount,
    getPermission: async () => options.permission,
    async requestPermission() {
      if (options.permission === 'undetermined') {
        options.permission = options.requestedPermission;
      }
      return options.permission;
    },
    openSystemSettings: async () => {},
    setOptions(changedOptions) {
      Object.assign(options, changedOptions);
    },
  };
}
