import {stat, TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';
import type {
  CameraVideoOutput,
  RecordingFinishedReason,
} from 'react-native-vision-camera';

import type {RecordingOutcome} from 'services/camera';

import {removeIfExists} from '../files';

/** CameraX's error name, and the code of `AVError.diskFull`. */
const STORAGE_FULL_PATTERN = /ERROR_INSUFFICIENT_STORAGE|Code=-11807/;

/** One recording into a temporary file; it starts on construction. */
export class Recording {
  readonly outcome: Promise<RecordingOutcome>;
  private readonly filePath = `${TemporaryDirectoryPath}/recording-${Date.now()}.mp4`;
  private isStopRequested = false;
  private isCancelled = false;
  /** Set while the native recorder runs, because it rejects a stop at other times. */
  private stopRecorder: (() => void) | null = null;

  constructor(videoOutput: CameraVideoOutput, maxDurationMs: number) {
    this.outcome = this.runRecorder(videoOutput, maxDurationMs)
      .then(reason => this.describeFile(reason))
      .catch(describeError)
      .then(outcome => this.removeUnusedFile(outcome));
  }

  requestStop(): void {
    this.isStopRequested = true;
    this.stopRecorder?.();
    this.stopRecorder = null;
  }

  // The library's `cancelRecording` does not report when the file is closed.
  requestCancel(): void {
    this.isCancelled = true;
    this.requestStop();
  }

  private async runRecorder(
    videoOutput: CameraVideoOutput,
    maxDurationMs: number,
  ): Promise<RecordingFinishedReason> {
    const recorder = await videoOutput.createRecorder({
      filePath: this.filePath,
      maxDuration: maxDurationMs / 1000,
    });
    return new Promise<RecordingFinishedReason>((resolve, reject) => {
      recorder
        .startRecording((_filePath, reason) => resolve(reason), reject)
        .then(() => {
          this.stopRecorder = () => recorder.stopRecording().catch(reject);
          if (this.isStopRequested) {
            this.requestStop();
          }
        }, reject);
    }).finally(() => {
      this.stopRecorder = null;
    });
  }

  private async describeFile(
    reason: RecordingFinishedReason,
  ): Promise<RecordingOutcome> {
    // Android reports a recording that lost the camera as stopped.
    if (reason === 'stopped' && !this.isStopRequested) {
      return {status: 'interrupted'};
    }
    const {size} = await stat(this.filePath);
    return {
      status: 'recorded',
      clip: {absolutePath: this.filePath, sizeBytes: size},
    };
  }

  private async removeUnusedFile(
    outcome: RecordingOutcome,
  ): Promise<RecordingOutcome> {
    if (outcome.status === 'recorded' && !this.isCancelled) {
      return outcome;
    }
    await removeIfExists(this.filePath);
    return this.isCancelled ? {status: 'cancelled'} : outcome;
  }
}

function describeError(error: unknown): RecordingOutcome {
  const isStorageFull = STORAGE_FULL_PATTERN.test(String(error));
  return {status: isStorageFull ? 'storage_full' : 'interrupted'};
}
