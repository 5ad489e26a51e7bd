import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import {AppState, View} from 'react-native';

import type {CameraViewProps, RecordingOutcome} from 'services/camera';

import {recordTrack, type RecordingStatus} from './recordTrack';

const VIDEO_CONSTRAINTS: MediaTrackConstraints = {
  facingMode: 'environment',
  frameRate: 60,
  height: 720,
};
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};

export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

export function WebcamView({
  ref,
  isActive,
  style,
  onReady,
  onUnavailable,
}: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const endRecording = useRef<(status: RecordingStatus) => void>(null);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return;
    }
    const streamOpened = navigator.mediaDevices
      .getUserMedia({video: VIDEO_CONSTRAINTS})
      .then(stream => (video.srcObject = stream))
      .catch(() => reportUnavailable());
    const interruptRecording = (): void =>
      endRecording.current?.('interrupted');
    const subscription = AppState.addEventListener(
      'change',
      interruptRecording,
    );
    return () => {
      subscription.remove();
      interruptRecording();
      streamOpened.then(stream => stream && stopStream(stream));
    };
  }, [isActive]);

  async function recordClip(maxDurationMs: number): Promise<RecordingOutcome> {
    const stream = videoRef.current?.srcObject;
    if (!(stream instanceof MediaStream)) {
      return {status: 'interrupted'};
    }
    const endStatus = new Promise<RecordingStatus>(resolve => {
      endRecording.current = resolve;
      setTimeout(resolve, maxDurationMs, 'recorded');
    });
    return recordTrack(stream.getVideoTracks()[0], endStatus);
  }

  useImperativeHandle(ref, () => ({
    recordClip,
    stopRecording: () => endRecording.current?.('recorded'),
    cancelRecording: () => endRecording.current?.('cancelled'),
    blinkTorch: () => {},
  }));

  return (
    <View style={style}>
      <video
        ref={videoRef}
        style={VIDEO_STYLE}
        autoPlay
        muted
        playsInline
        onPlaying={() => onReady({hasTorch: false})}
      />
    </View>
  );
}
