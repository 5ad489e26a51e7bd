/**
 * A record is written after its files and removed before them. A kill can
 * therefore leave only files without a record, which the next launch removes.
 */
import type {StrokeRating} from 'features/analysis';
import type {Analysis} from 'features/history';
import type {Services} from 'services';
import type {TemporaryClip} from 'services/clipPicker';
import type {RgbaImage} from 'services/imageEncoder';

import {
  ANALYSES_DIRECTORY,
  moveClip,
  removeAllFiles,
  removeResultFiles,
  writeResultFiles,
} from './analysisFiles';
import {listRecordIds, removeRecord, writeRecord} from './analysisRecords';

/** A failed cleanup needs no handling: the next launch repeats it. */
export function logCleanupError(error: unknown): void {
  console.warn('file cleanup failed', error);
}

/** Returns the clip's path in private storage. A rejection leaves no file there. */
export async function saveClip(
  {fileStore}: Services,
  analysisId: string,
  clip: TemporaryClip,
): Promise<string> {
  try {
    return await moveClip(fileStore, analysisId, clip);
  } catch (error) {
    await removeAllFiles(fileStore, analysisId).catch(logCleanupError);
    throw error;
  }
}

/** A rejection leaves the clip and no other file of the analysis. */
export async function saveAnalysis(
  services: Services,
  analysis: Analysis,
  rating: StrokeRating,
  poster: RgbaImage,
): Promise<void> {
  const {fileStore, keyValueStorage} = services;
  try {
    await writeResultFiles(services, analysis.id, rating, poster);
    await writeRecord(keyValueStorage, analysis);
  } catch (error) {
    await removeResultFiles(fileStore, analysis.id).catch(logCleanupError);
    throw error;
  }
}

/** A rejection leaves the analysis complete. */
export async function removeAnalysis(
  {fileStore, keyValueStorage}: Services,
  analysisId: string,
): Promise<void> {
  await removeRecord(keyValueStorage, analysisId);
  await removeAllFiles(fileStore, analysisId).catch(logCleanupError);
}

/** Removes each analysis directory that has no record and is not `pendingId`'s. */
export async function removeOrphanedFiles(
  {fileStore, keyValueStorage}: Services,
  pendingId: string | undefined,
): Promise<void> {
  const recordIds = new Set(await listRecordIds(keyValueStorage));
  for (const analysisId of await fileStore.listDirectory(ANALYSES_DIRECTORY)) {
    if (analysisId !== pendingId && !recordIds.has(analysisId)) {
      await removeAllFiles(fileStore, analysisId);
    }
  }
}
