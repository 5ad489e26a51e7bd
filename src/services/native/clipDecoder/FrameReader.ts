import type {DecodedFrame, VideoDecoder} from 'palascope-native';
import {AppState} from 'react-native';

/**
 * Decoding starts this long before the first requested frame. iOS reports a
 * false time for the frame at the start, and Android drops the frames that
 * precede the sync frame of an open group of pictures (up to 7 at 30 fps).
 */
const SEEK_MARGIN_US = 250_000;

function waitUntilAppIsActive(): Promise<void> {
  if (AppState.currentState === 'active') {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/**
 * Reads frames by time. Both platforms may revoke the decoder of an app in the
 * background; the read then continues with a new one in the foreground.
 */
export class FrameReader {
  private isDecoding = false;
  private hasAppStateChanged = false;
  private readonly subscription = AppState.addEventListener('change', () => {
    this.hasAppStateChanged = true;
  });

  constructor(private readonly decoder: VideoDecoder) {}

  /** Makes the next `readFrame` seek. Otherwise `minTimeUs` must increase. */
  requestSeek(): void {
    this.isDecoding = false;
  }

  async readFrame(minTimeUs: number): Promise<DecodedFrame | undefined> {
    try {
      if (!this.isDecoding) {
        await this.startDecoding(minTimeUs);
      }
      return await this.decoder.readFrame(minTimeUs);
    } catch (error) {
      if (AppState.currentState === 'active' && !this.hasAppStateChanged) {
        throw error;
      }
      await waitUntilAppIsActive();
      this.requestSeek();
      return this.readFrame(minTimeUs);
    }
  }

  closeFile(): Promise<void> {
    this.subscription.remove();
    return this.decoder.closeFile();
  }

  private async startDecoding(minTimeUs: number): Promise<void> {
    this.hasAppStateChanged = false;
    await this.decoder.startDecoding(Math.max(0, minTimeUs - SEEK_MARGIN_US));
    this.isDecoding = true;
  }
}
