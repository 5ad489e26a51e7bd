import {REFERENCES} from 'assets/references';
import {saveAnalysis, saveClip} from 'data/repositories/analysisRepository';
import {createAnalysis} from 'features/history';
import type {StrokeId} from 'features/strokes';
import type {Services} from 'services';

import {STATE_KEY, storeState} from '../testing/seedStorage';
import {fetchAsset} from './assetResolver';
import {buildSampleRating} from './buildSampleRating';
import {readPixels} from './canvas';
import {writeTemporaryClip} from './fileStore';
import type {PreviewOptions} from './previewOptions';

interface SampleAnalysis {
  strokeId: StrokeId;
  score: number;
  ageDays: number;
}

const MS_PER_DAY = 86_400_000;
const SAMPLE_HISTORY: SampleAnalysis[] = [
  {strokeId: 'forehand', score: 41, ageDays: 33},
  {strokeId: 'forehand', score: 52, ageDays: 26},
  {strokeId: 'forehand', score: 48, ageDays: 16},
  {strokeId: 'forehand', score: 55, ageDays: 9},
  {strokeId: 'forehand', score: 62, ageDays: 1},
  {strokeId: 'backhand', score: 58, ageDays: 12},
  {strokeId: 'bandeja', score: 74, ageDays: 14},
  {strokeId: 'bandeja', score: 71, ageDays: 5},
];

async function storeSampleAnalysis(
  services: Services,
  {strokeId, score, ageDays}: SampleAnalysis,
): Promise<void> {
  const {video, still} = REFERENCES[strokeId];
  const id = crypto.randomUUID();
  const clip = await writeTemporaryClip(await fetchAsset(video));
  const rating = buildSampleRating(strokeId, score);
  const analysis = createAnalysis(
    {
      id,
      strokeId,
      source: 'own',
      handedness: 'right',
      videoPath: await saveClip(services, id, clip),
      createdAt: new Date(Date.now() - ageDays * MS_PER_DAY).toISOString(),
    },
    rating,
  );
  const bitmap = await createImageBitmap(await fetchAsset(still));
  await saveAnalysis(services, analysis, rating, readPixels(bitmap, bitmap));
}

/** Stores the data that `options` name. Storage that is in use stays as it is. */
export async function seedEmptyStorage(
  services: Services,
  {history, freeUsed}: PreviewOptions,
): Promise<void> {
  const isRequested = history !== undefined || freeUsed !== undefined;
  if (!isRequested || (await services.keyValueStorage.getItem(STATE_KEY))) {
    return;
  }
  if (history === 'sample') {
    await Promise.all(
      SAMPLE_HISTORY.map(sample => storeSampleAnalysis(services, sample)),
    );
  }
  await storeState(services, {quota: {freeOwnUsed: freeUsed ?? 0}});
}
