import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import type {TemporaryClip} from './clipPicker';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export type RecordingOutcome =
  | {status: 'recorded'; clip: TemporaryClip}
  | {status: 'cancelled' | 'interrupted' | 'storage_full'};

export interface CameraRecorder {
  /** Resolves when the recording has ended. Only `recorded` leaves a file. */
  recordClip(maxDurationMs: number): Promise<RecordingOutcome>;
  stopRecording(): void;
  cancelRecording(): void;
  /** Lights the torch for a fraction of a second. Requires `hasTorch`. */
  blinkTorch(): void;
}

export interface CameraCapabilities {
  hasTorch: boolean;
}

export interface CameraViewProps {
  ref: Ref<CameraRecorder>;
  isActive: boolean;
  style: StyleProp<ViewStyle>;
  onReady(capabilities: CameraCapabilities): void;
  /** The phone has no back camera, or it cannot be started. */
  onUnavailable(): void;
}

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
  CameraView: ComponentType<CameraViewProps>;
}
