import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type {Services} from 'services';

import type {rootReducer} from './rootReducer';
import type {TaskQueue} from './taskQueue';

export type RootState = ReturnType<typeof rootReducer>;

/** The thunks' extra argument. */
export interface ThunkContext extends Services {
  /** Serialises the pipeline and every change to the pending analysis's files. */
  analysisQueue: TaskQueue;
  /** Writes the persisted slices now. A failure sets `hasSaveError` and does not reject. */
  flushState(): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export type AppStore = Store<RootState> & {dispatch: AppDispatch};
