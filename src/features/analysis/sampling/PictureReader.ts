import type {Clip, ClipDecoder} from 'services/clipDecoder';

import {AnalysisFailure} from '../AnalysisFailure';
import type {TimeRange} from '../math/timeSeries';
import {createPicture} from './picture';
import type {Picture} from './picture';

function throwUnreadable(error: unknown): never {
  throw new AnalysisFailure('unreadable', `decoder failed: ${error}`);
}

/** Reads a clip as `Picture`s. Any decoder error becomes the failure `unreadable`. */
export class PictureReader {
  private constructor(
    private readonly clip: Clip,
    private readonly isMirrored: boolean,
  ) {}

  static async openClip(
    decoder: ClipDecoder,
    clipPath: string,
    isMirrored: boolean,
  ): Promise<PictureReader> {
    const clip = await decoder.openClip(clipPath).catch(throwUnreadable);
    return new PictureReader(clip, isMirrored);
  }

  get durationMs(): number {
    return this.clip.info.durationMs;
  }

  /** Returns the first picture at or after `timeMs`, or null past the clip's end. */
  async readPictureAt(timeMs: number, intervalMs = 0): Promise<Picture | null> {
    await this.clip
      .startPass(Math.max(0, timeMs), intervalMs)
      .catch(throwUnreadable);
    return this.readNextPicture();
  }

  /** Visits the pictures of `range` in turn, and decodes the next during each visit. */
  async visitPictures(
    range: TimeRange,
    intervalMs: number,
    visitPicture: (picture: Picture) => Promise<void>,
  ): Promise<void> {
    let picture = await this.readPictureAt(range.startMs, intervalMs);
    while (picture && picture.frame.timeMs <= range.endMs) {
      const nextPicture = this.readNextPicture();
      const visit = visitPicture(picture);
      // Both settle before either error is thrown, so no read or inference outlives the pass.
      await Promise.all([visit, nextPicture].map(task => task.catch(() => {})));
      await visit;
      picture = await nextPicture;
    }
  }

  closeClip(): Promise<void> {
    return this.clip.close();
  }

  private async readNextPicture(): Promise<Picture | null> {
    const frame = await this.clip.readFrame().catch(throwUnreadable);
    const {rotationDegrees} = this.clip.info;
    return frame && createPicture(frame, rotationDegrees, this.isMirrored);
  }
}
