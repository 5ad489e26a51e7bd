import type {TemporaryClip} from 'services/clipPicker';
import type {FileStore} from 'services/fileStore';

const BYTES_PER_MEGABYTE = 1_000_000;
/** A 10 s recording at 80 Mbit/s. */
const MIN_FREE_BYTES = 100 * BYTES_PER_MEGABYTE;
/** The longest valid clip, 15 s, at more than 250 Mbit/s. */
export const MAX_CLIP_MEGABYTES = 500;

export function isClipTooLarge(clip: TemporaryClip): boolean {
  return clip.sizeBytes > MAX_CLIP_MEGABYTES * BYTES_PER_MEGABYTE;
}

export async function isStorageFull(fileStore: FileStore): Promise<boolean> {
  // Unknown free space blocks nothing: a write that does not fit fails by itself.
  const freeBytes = await fileStore.getFreeBytes().catch(() => Infinity);
  return freeBytes < MIN_FREE_BYTES;
}
