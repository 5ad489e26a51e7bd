import type {StrokeRating} from 'features/analysis';
import type {Services} from 'services';
import type {TemporaryClip} from 'services/clipPicker';
import type {FileStore} from 'services/fileStore';
import type {RgbaImage} from 'services/imageEncoder';

import {ratingSchema} from './ratingSchema';

export const ANALYSES_DIRECTORY = 'analyses';
const DEFAULT_CLIP_EXTENSION = '.mp4';

function getAnalysisDirectory(analysisId: string): string {
  return `${ANALYSES_DIRECTORY}/${analysisId}`;
}

export function getPosterPath(analysisId: string): string {
  return `${getAnalysisDirectory(analysisId)}/poster.jpg`;
}

function getRatingPath(analysisId: string): string {
  return `${getAnalysisDirectory(analysisId)}/rating.json`;
}

/** Moves `clip` into private storage and returns its path there. */
export async function moveClip(
  fileStore: FileStore,
  analysisId: string,
  clip: TemporaryClip,
): Promise<string> {
  // iOS infers the container format from the extension.
  const extension =
    clip.absolutePath.match(/\.\w+$/)?.[0] ?? DEFAULT_CLIP_EXTENSION;
  const directory = getAnalysisDirectory(analysisId);
  const videoPath = `${directory}/clip${extension.toLowerCase()}`;
  await fileStore.createDirectory(directory);
  await fileStore.moveTemporaryFile(clip.absolutePath, videoPath);
  return videoPath;
}

export async function writeResultFiles(
  {fileStore, imageEncoder}: Services,
  analysisId: string,
  rating: StrokeRating,
  poster: RgbaImage,
): Promise<void> {
  // JSON turns NaN into null, which would make the saved rating unreadable.
  const json = JSON.stringify(ratingSchema.parse(rating));
  await fileStore.createDirectory(getAnalysisDirectory(analysisId));
  await fileStore.writeText(getRatingPath(analysisId), json);
  await imageEncoder.writeJpeg(
    poster,
    fileStore.getAbsolutePath(getPosterPath(analysisId)),
  );
}

/** Keeps the clip. */
export async function removeResultFiles(
  fileStore: FileStore,
  analysisId: string,
): Promise<void> {
  await fileStore.removePath(getRatingPath(analysisId));
  await fileStore.removePath(getPosterPath(analysisId));
}

export function removeAllFiles(
  fileStore: FileStore,
  analysisId: string,
): Promise<void> {
  return fileStore.removePath(getAnalysisDirectory(analysisId));
}

/** Rejects when the file is missing or fails validation. */
export async function readRating(
  fileStore: FileStore,
  analysisId: string,
): Promise<StrokeRating> {
  const json = await fileStore.readText(getRatingPath(analysisId));
  return ratingSchema.parse(JSON.parse(json));
}
