import type {AnalysisOutcome, AnalysisRequest} from './types';

export async function analyzeClip(
  _: AnalysisRequest,
): Promise<AnalysisOutcome> {
  throw new Error('analyzeClip is being written');
}
