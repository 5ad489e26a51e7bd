import {
  BufferTarget,
  MediaStreamVideoTrackSource,
  Mp4OutputFormat,
  Output,
  QUALITY_VERY_HIGH,
} from 'mediabunny';

import type {RecordingOutcome} from 'services/camera';

import {writeTemporaryClip} from './fileStore';

export type RecordingStatus = RecordingOutcome['status'];

/** Encodes `track` until `endStatus` resolves. Only `recorded` leaves a file. */
export async function recordTrack(
  track: MediaStreamVideoTrack,
  endStatus: Promise<RecordingStatus>,
): Promise<RecordingOutcome> {
  // MediaRecorder writes no duration and no index, so its files cannot be seeked.
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  output.addVideoTrack(
    new MediaStreamVideoTrackSource(track, {
      codec: 'avc',
      bitrate: QUALITY_VERY_HIGH,
    }),
  );
  await output.start();

  const status = await endStatus;
  if (status !== 'recorded') {
    await output.cancel();
    return {status};
  }
  await output.finalize();
  const video = new Blob([output.target.buffer ?? '']);
  return {status, clip: await writeTemporaryClip(video)};
}
