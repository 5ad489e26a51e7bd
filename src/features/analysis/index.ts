export {analyzeClip} from './analyzeClip';
export {loadAnalysisModels} from './loadAnalysisModels';
export * from './math/statistics';
export {computePlayerBounds, computePosterBounds} from './playerBounds';
export {locateMetric} from './scoring/locateMetric';
export * from './types';
