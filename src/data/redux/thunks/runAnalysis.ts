import {REFERENCES} from 'assets/references';
import {saveAnalysis} from 'data/repositories/analysisRepository';
import {isStorageFull} from 'data/repositories/storageSpace';
import {
  type AnalysisOutcome,
  analyzeClip,
  loadAnalysisModels,
} from 'features/analysis';
import {type AnalysisInput, createAnalysis} from 'features/history';

import {finishAnalysis} from '../actions';
import {beginAnalysis, countAttempt, failAnalysis} from '../pendingAnalysis';
import {updateRuntime} from '../runtime';
import {updateSettings} from '../settings';
import {selectCanAnalyzeOwnClip} from '../subscription';
import type {AppThunk} from '../types';

/** Also ends a crash loop, in which every launch resumes a clip that kills the app. */
const MAX_ATTEMPT_COUNT = 2;

/** Runs the pending analysis if it is processing. A redundant call does nothing. */
export function runPendingAnalysis(): AppThunk<Promise<void>> {
  return (dispatch, getState, {analysisQueue, flushState}) =>
    analysisQueue.enqueueTask(async signal => {
      const {pendingAnalysis: pending, runtime} = getState();
      if (!pending || pending.failure || !runtime.isAppActive) {
        return;
      }
      if (pending.source === 'own' && !selectCanAnalyzeOwnClip(getState())) {
        dispatch(failAnalysis('quota_exhausted'));
      } else if (pending.attemptCount >= MAX_ATTEMPT_COUNT) {
        dispatch(failAnalysis('interrupted'));
      } else {
        // Stored first, because a kill leaves no time to count the attempt.
        dispatch(countAttempt());
        await flushState();
        await dispatch(runAttempt(pending, signal));
      }
      await flushState();
    });
}

/** Runs the failed analysis again. `changes.handedness` also replaces the setting. */
export function retryAnalysis(
  changes: Partial<Pick<AnalysisInput, 'handedness' | 'strokeId'>> = {},
): AppThunk {
  return (dispatch, getState) => {
    const pending = getState().pendingAnalysis;
    if (!pending?.failure) {
      return;
    }
    const {handedness = pending.handedness, strokeId = pending.strokeId} =
      changes;
    if (changes.handedness) {
      dispatch(updateSettings({handedness}));
    }
    dispatch(beginAnalysis({...pending, handedness, strokeId}));
    dispatch(runPendingAnalysis());
  };
}

export function preloadModels(): AppThunk {
  return (_dispatch, _getState, {modelRuntime}) => {
    // The analysis repeats a failed load and reports the error then.
    loadAnalysisModels(modelRuntime).catch(() => {});
  };
}

/** Finishes or fails the analysis; an interrupted attempt leaves it processing. */
function runAttempt(
  input: AnalysisInput,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      const outcome = await dispatch(runPipeline(input, signal));
      if (outcome.status === 'done') {
        await dispatch(saveOutcome(input, outcome));
      } else if (outcome.status === 'failed') {
        // iOS breaks the decoder of an app that leaves the foreground.
        const isInterrupted =
          outcome.failureReason === 'unreadable' &&
          (signal.aborted || !getState().runtime.isAppActive);
        if (!isInterrupted) {
          dispatch(failAnalysis(outcome.failureReason));
        }
      }
    } catch (error) {
      console.warn(`analysis ${input.id} failed unexpectedly`, error);
      dispatch(failAnalysis('unexpected_error'));
    }
  };
}

function runPipeline(
  {strokeId, handedness, videoPath}: AnalysisInput,
  signal: AbortSignal,
): AppThunk<Promise<AnalysisOutcome>> {
  return async (dispatch, _, services) => {
    const {assetResolver, clipDecoder, fileStore, modelRuntime} = services;
    const [models, clipPath] = await Promise.all([
      loadAnalysisModels(modelRuntime),
      videoPath === null
        ? assetResolver.resolveFilePath(REFERENCES[strokeId].video)
        : fileStore.getAbsolutePath(videoPath),
    ]);
    if (signal.aborted) {
      return {status: 'cancelled'};
    }
    return analyzeClip({
      clipPath,
      strokeId,
      handedness,
      decoder: clipDecoder,
      models,
      signal,
      onProgress: analysisProgress =>
        dispatch(updateRuntime({analysisProgress})),
    });
  };
}

function saveOutcome(
  input: AnalysisInput,
  {rating, poster}: Extract<AnalysisOutcome, {status: 'done'}>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const analysis = createAnalysis(input, rating);
    try {
      await saveAnalysis(services, analysis, rating, poster);
    } catch {
      const isFull = await isStorageFull(services.fileStore);
      dispatch(failAnalysis(isFull ? 'storage_full' : 'save_failed'));
      return;
    }
    // After a cancellation during the save, the next task removes the record.
    if (getState().pendingAnalysis) {
      dispatch(finishAnalysis(analysis));
    }
  };
}
