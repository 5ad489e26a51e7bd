import {loadAnalysisModels} from 'features/analysis';
import type {AnalysisRequest} from 'features/analysis';
import type {Handedness, StrokeId} from 'features/strokes';

import {ffmpegDecoder} from './ffmpegDecoder';
import {nodeModelRuntime} from './nodeModelRuntime';

export async function createNodeRequest(
  clipPath: string,
  strokeId: StrokeId,
  handedness: Handedness = 'right',
): Promise<AnalysisRequest> {
  const models = await loadAnalysisModels(nodeModelRuntime);
  return {clipPath, strokeId, handedness, decoder: ffmpegDecoder, models};
}
