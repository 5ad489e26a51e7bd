import {AnalysisFailure} from './AnalysisFailure';
import type {AnalysisContext} from './analysisContext';
import {rateSwing} from './rateSwing';
import {findSwingCandidates} from './scanning/findSwingCandidates';
import type {PersonTrack} from './scanning/PeopleTracker';
import {trackSwing} from './tracking/trackSwing';
import type {AnalysisRequest, StrokeRating} from './types';

export async function rateClearestSwing(
  context: AnalysisContext,
  tracks: PersonTrack[],
  request: AnalysisRequest,
): Promise<StrokeRating> {
  const [candidate] = findSwingCandidates(tracks);
  if (!candidate) {
    throw new AnalysisFailure('no_swing', 'no racket arm moves fast enough');
  }
  return rateSwing(
    await trackSwing(context, candidate),
    request.strokeId,
    request.handedness,
  );
}
