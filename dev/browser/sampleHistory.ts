import {REFERENCES} from 'assets/references';
import {saveAnalysis, saveClip} from 'data/repositories/analysisRepository';
import {createAnalysis, type AnalysisInput} from 'features/history';
import type {StrokeId} from 'features/strokes';
import type {Services} from 'services';

import {fetchAsset} from './assetResolver';
import {buildSampleRating} from './buildSampleRating';
import {readPixels} from './canvas';
import {writeTemporaryClip} from './fileStore';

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

/** Stores a copy of the stroke's reference video as the player's own clip. */
export async function storeSampleClip(
  services: Services,
  strokeId: StrokeId,
  ageDays = 0,
): Promise<AnalysisInput> {
  const id = crypto.randomUUID();
  const video = await fetchAsset(REFERENCES[strokeId].video);
  return {
    id,
    strokeId,
    source: 'own',
    handedness: 'right',
    videoPath: await saveClip(services, id, await writeTemporaryClip(video)),
    createdAt: new Date(Date.now() - ageDays * MS_PER_DAY).toISOString(),
  };
}

export async function storeSampleHistory(services: Services): Promise<void> {
  await Promise.all(
    SAMPLE_HISTORY.map(async ({strokeId, score, ageDays}) => {
      const input = await storeSampleClip(services, strokeId, ageDays);
      const rating = buildSampleRating(strokeId, score);
      const still = await fetchAsset(REFERENCES[strokeId].still);
      const bitmap = await createImageBitmap(still);
      const poster = readPixels(bitmap, bitmap);
      await saveAnalysis(
        services,
        createAnalysis(input, rating),
        rating,
        poster,
      );
    }),
  );
}
