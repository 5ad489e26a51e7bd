import {
  logCleanupError,
  removeOrphanedFiles,
} from 'data/repositories/analysisRepository';

import {finishAnalysis} from '../actions';
import {selectAnalysis} from '../progressSelectors';
import type {AppThunk} from '../types';
import {discardTemporaryClips} from './deleteData';
import {runPendingAnalysis} from './runAnalysis';

/**
 * Completes what a kill interrupted. The state is consistent on return; file
 * cleanup and a resumed analysis continue in the queue.
 */
export function recoverAtLaunch(): AppThunk {
  return (dispatch, getState, context) => {
    const pending = getState().pendingAnalysis;
    // A pending analysis with a record was saved but not yet counted.
    const savedAnalysis = pending && selectAnalysis(getState(), pending.id);
    if (savedAnalysis) {
      dispatch(finishAnalysis(savedAnalysis));
    }
    context.analysisQueue.enqueueTask(async () => {
      await dispatch(discardTemporaryClips());
      await context.flushState();
      await removeOrphanedFiles(context, pending?.id).catch(logCleanupError);
    });
    dispatch(runPendingAnalysis());
  };
}
