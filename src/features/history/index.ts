export {createAnalysis} from './createAnalysis';
export {sortOldestFirst} from './sortOldestFirst';
export * from './types';
