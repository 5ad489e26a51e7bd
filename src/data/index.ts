export * from './hooks/analysisMedia';
export * from './hooks/useAppStateListener';
export * from './hooks/useAppStoreLoader';
export type {Resource} from './hooks/useResource';
export {selectUnreadableAnalysisCount} from './redux/history';
export * from './redux/hooks';
export {selectPendingAnalysis} from './redux/pendingAnalysis';
export * from './redux/progressSelectors';
export {selectFreeOwnUsed} from './redux/quota';
export {selectAnalysisProgress, selectHasSaveError} from './redux/runtime';
export {
  retrySave,
  selectSettings,
  type Settings,
  updateSettings,
} from './redux/settings';
export * from './redux/thunks/deleteData';
export {preloadModels, retryAnalysis} from './redux/thunks/runAnalysis';
export * from './redux/thunks/startAnalysis';
export type {AppDispatch, AppStore, AppThunk, RootState} from './redux/types';
export {MAX_CLIP_MEGABYTES} from './repositories/storageSpace';
