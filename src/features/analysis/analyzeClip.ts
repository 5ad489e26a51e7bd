import {STROKES} from 'features/strokes';

import {AnalysisFailure} from './AnalysisFailure';
import {createImageModels} from './inference/imageModels';
import {ProgressReporter} from './ProgressReporter';
import {rateSwing} from './rateSwing';
import {samplePoster} from './samplePoster';
import {PictureReader} from './sampling/PictureReader';
import {scanClip} from './scanning/scanClip';
import {selectPlayer} from './scanning/selectPlayer';
import {trackSwing} from './tracking/trackSwing';
import type {AnalysisOutcome, AnalysisRequest} from './types';
import {checkDuration, probeLuminance} from './validity/checkClip';

/** Rates the stroke in a clip. Rejects only on a fault that is not the clip's, such as a model error. */
export async function analyzeClip(
  request: AnalysisRequest,
): Promise<AnalysisOutcome> {
  let reader: PictureReader | undefined;
  try {
    const {decoder, clipPath, handedness} = request;
    reader = await PictureReader.openClip(
      decoder,
      clipPath,
      handedness === 'left',
    );
    const outcome = await rateClip(reader, request);
    return request.signal?.aborted ? {status: 'cancelled'} : outcome;
  } catch (error) {
    if (request.signal?.aborted) {
      return {status: 'cancelled'};
    }
    if (error instanceof AnalysisFailure) {
      return {
        status: 'failed',
        failureReason: error.reason,
        detail: error.message,
      };
    }
    throw error;
  } finally {
    await reader?.closeClip();
  }
}

async function rateClip(
  reader: PictureReader,
  request: AnalysisRequest,
): Promise<AnalysisOutcome> {
  checkDuration(reader.durationMs);
  await probeLuminance(reader);
  const context = {
    reader,
    models: createImageModels(request.models, request.signal),
    progress: new ProgressReporter(request, reader.durationMs),
  };
  const stroke = STROKES[request.strokeId];
  const player = selectPlayer(await scanClip(context), stroke);
  const swing = await trackSwing(context, player, stroke);
  const rating = rateSwing(swing, request.strokeId, request.handedness);
  return {status: 'done', rating, poster: await samplePoster(reader, rating)};
}
