import type {AffineTransform} from '../math/affineTransform';
import type {Picture} from '../sampling/picture';
import {createRegionTransform} from '../sampling/region';
import type {Region} from '../sampling/region';
import {sampleTensor} from '../sampling/sampleTensor';
import {createTensor} from '../sampling/tensor';

const THUMBNAIL_SIZE = {width: 40, height: 40};
/** Re-encoding a repeated frame changes a sample by less, out of 255. */
const MAX_NOISE_LEVEL = 14;
/** A longer run of equal frames is a player who holds still. */
const MAX_REPEAT_MS = 90;

/** Recognises the frames that a frame rate conversion has repeated, which would read as a standstill. */
export class DuplicateDetector {
  private readonly crop: AffineTransform;
  private readonly thumbnail = createTensor(THUMBNAIL_SIZE, [0, 255]);
  private readonly originalValues = this.thumbnail.values.map(() => Infinity);
  private originalTimeMs = 0;

  constructor(playerRegion: Region) {
    this.crop = createRegionTransform(playerRegion);
  }

  /** Returns the time of the frame that `picture` repeats, or its own. Pass pictures in time order. */
  findOriginalTime(picture: Picture): number {
    sampleTensor(picture, this.crop, this.thumbnail);
    const {values} = this.thumbnail;
    const hasChanged = values.some(
      (value, index) =>
        Math.abs(value - this.originalValues[index]) > MAX_NOISE_LEVEL,
    );
    const repeatMs = picture.frame.timeMs - this.originalTimeMs;
    if (hasChanged || repeatMs > MAX_REPEAT_MS) {
      this.originalValues.set(values);
      this.originalTimeMs = picture.frame.timeMs;
    }
    return this.originalTimeMs;
  }
}
