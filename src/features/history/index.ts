export {createAnalysis, LOOP_MARGIN_MS} from './createAnalysis';
export {sortOldestFirst} from './sortOldestFirst';
export * from './types';
