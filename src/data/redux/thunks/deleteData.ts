import {ANALYSES_DIRECTORY} from 'data/repositories/analysisFiles';
import {removeAllRecords} from 'data/repositories/analysisRecords';
import {
  logCleanupError,
  removeAnalysis,
} from 'data/repositories/analysisRepository';

import {clearPlayerData} from '../actions';
import {removeFromHistory} from '../history';
import {clearPendingAnalysis} from '../pendingAnalysis';
import type {AppThunk} from '../types';

type DeleteThunk = AppThunk<Promise<'deleted' | 'failed'>>;

/** Cancels the analysis and removes its files. Does nothing unless it is pending. */
export function discardAnalysis(analysisId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    if (getState().pendingAnalysis?.id !== analysisId) {
      return;
    }
    const {analysisQueue, flushState} = context;
    analysisQueue.abortRunningTask();
    dispatch(clearPendingAnalysis());
    await analysisQueue.enqueueTask(async () => {
      await flushState();
      await removeAnalysis(context, analysisId).catch(logCleanupError);
    });
  };
}

/** Removes the files that the picker and the camera have left. Never rejects. */
export function discardTemporaryClips(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {fileStore}) =>
    fileStore.clearTemporaryFiles().catch(logCleanupError);
}

export function deleteAnalysis(analysisId: string): DeleteThunk {
  return async (dispatch, _, services) => {
    try {
      await removeAnalysis(services, analysisId);
    } catch {
      return 'failed';
    }
    dispatch(removeFromHistory(analysisId));
    return 'deleted';
  };
}

/** Resolves to `deleted` only when no record and no file of the player's is left. */
export function deleteAllData(): DeleteThunk {
  return (dispatch, _, context) => {
    const {analysisQueue, fileStore, flushState, keyValueStorage} = context;
    analysisQueue.abortRunningTask();
    dispatch(clearPendingAnalysis());
    return analysisQueue.enqueueTask(async () => {
      try {
        await removeAllRecords(keyValueStorage);
        dispatch(clearPlayerData());
        await flushState();
        await fileStore.removePath(ANALYSES_DIRECTORY);
        await fileStore.clearTemporaryFiles();
        return 'deleted';
      } catch {
        return 'failed';
      }
    });
  };
}
