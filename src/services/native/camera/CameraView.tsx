import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  useVideoOutput,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';

import type {CameraViewProps} from 'services/camera';

import {blinkTorch} from './blinkTorch';
import {Recording} from './Recording';

/** A target: the session selects the nearest frame rate that the camera offers. */
const CONSTRAINTS = [{fps: 60}];

/** The library's `useCameraDevice` does not tell a missing camera from a pending lookup. */
function useBackCamera(onUnavailable: () => void): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const reportUnavailable = useEffectEvent(onUnavailable);
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera => (backCamera ? setDevice(backCamera) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);
  return device;
}

export function CameraView({
  ref,
  isActive,
  style,
  onReady,
  onUnavailable,
}: CameraViewProps): ReactElement | null {
  const device = useBackCamera(onUnavailable);
  const videoOutput = useVideoOutput({fileType: 'mp4', enableAudio: false});
  const cameraRef = useRef<CameraRef>(null);
  const recordingRef = useRef<Recording>(null);

  useImperativeHandle(
    ref,
    () => ({
      recordClip(maxDurationMs) {
        recordingRef.current = new Recording(videoOutput, maxDurationMs);
        return recordingRef.current.outcome;
      },
      stopRecording: () => recordingRef.current?.requestStop(),
      cancelRecording: () => recordingRef.current?.requestCancel(),
      blinkTorch() {
        const controller = cameraRef.current?.controller;
        if (controller) {
          blinkTorch(controller);
        }
      },
    }),
    [videoOutput],
  );
  useEffect(() => () => recordingRef.current?.requestCancel(), []);

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      style={style}
      device={device}
      isActive={isActive}
      outputs={[videoOutput]}
      constraints={CONSTRAINTS}
      resizeMode="cover"
      // Android's default, a SurfaceView, ignores rounded corners and fades.
      implementationMode="compatible"
      onStarted={() => onReady({hasTorch: device.hasTorch})}
      onError={onUnavailable}
    />
  );
}
