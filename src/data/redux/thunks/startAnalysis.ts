import {nanoid} from '@reduxjs/toolkit';

import {saveClip} from 'data/repositories/analysisRepository';
import {isClipTooLarge, isStorageFull} from 'data/repositories/storageSpace';
import type {AnalysisInput} from 'features/history';
import type {StrokeId} from 'features/strokes';
import type {TemporaryClip} from 'services/clipPicker';

import {beginAnalysis} from '../pendingAnalysis';
import {updateRuntime} from '../runtime';
import {selectCanAnalyzeOwnClip} from '../subscription';
import type {AppThunk} from '../types';
import {discardAnalysis, discardTemporaryClips} from './deleteData';
import {runPendingAnalysis} from './runAnalysis';

export type StartFailure =
  | 'cancelled'
  /** Another analysis is starting or processing. */
  | 'busy'
  | 'quota_exhausted'
  | 'storage_full'
  | 'too_large'
  | 'failed';

type StartResult =
  {status: 'started'; analysisId: string} | {status: StartFailure};

export type StartThunk = AppThunk<Promise<StartResult>>;

export function checkOwnClipAllowed(): AppThunk<
  Promise<'allowed' | 'quota_exhausted' | 'storage_full'>
> {
  return async (_, getState, {fileStore}) => {
    if (!selectCanAnalyzeOwnClip(getState())) {
      return 'quota_exhausted';
    }
    return (await isStorageFull(fileStore)) ? 'storage_full' : 'allowed';
  };
}

export function importClip(strokeId: StrokeId): StartThunk {
  return guardStart(async (dispatch, _, {clipPicker}) => {
    const status = await dispatch(checkOwnClipAllowed());
    if (status !== 'allowed') {
      return {status};
    }
    try {
      const clip = await clipPicker.pickClip();
      if (!clip) {
        return {status: 'cancelled'};
      }
      return isClipTooLarge(clip)
        ? {status: 'too_large'}
        : await dispatch(startOwnAnalysis(strokeId, clip));
    } finally {
      await dispatch(discardTemporaryClips());
    }
  });
}

/**
 * `clip` is the only copy of the recording, so its file stays unless the analysis
 * starts. For the same reason the quota is checked by the run, not here.
 */
export function acceptRecordedClip(
  strokeId: StrokeId,
  clip: TemporaryClip,
): StartThunk {
  return guardStart(async dispatch => {
    const result = await dispatch(startOwnAnalysis(strokeId, clip));
    await dispatch(discardTemporaryClips());
    return result;
  });
}

export function startReferenceAnalysis(strokeId: StrokeId): StartThunk {
  return guardStart(
    startAnalysis({
      id: nanoid(),
      strokeId,
      source: 'template',
      videoPath: null,
      // Every reference video shows a right-handed player.
      handedness: 'right',
    }),
  );
}

/** Allows one start at a time, and maps a rejection to a `StartFailure`. */
function guardStart(startThunk: StartThunk): StartThunk {
  return async (dispatch, getState, {fileStore}) => {
    const {pendingAnalysis: pending, runtime} = getState();
    if (runtime.isStartingAnalysis || (pending && !pending.failure)) {
      return {status: 'busy'};
    }
    dispatch(updateRuntime({isStartingAnalysis: true}));
    try {
      return await dispatch(startThunk);
    } catch {
      const isFull = await isStorageFull(fileStore);
      return {status: isFull ? 'storage_full' : 'failed'};
    } finally {
      dispatch(updateRuntime({isStartingAnalysis: false}));
    }
  };
}

function startOwnAnalysis(strokeId: StrokeId, clip: TemporaryClip): StartThunk {
  return async (dispatch, getState, context) => {
    const id = nanoid();
    // Queued, so that the launch cleanup cannot remove the clip as orphaned.
    const videoPath = await context.analysisQueue.enqueueTask(() =>
      saveClip(context, id, clip),
    );
    const {handedness} = getState().settings;
    return dispatch(
      startAnalysis({id, strokeId, source: 'own', videoPath, handedness}),
    );
  };
}

function startAnalysis(input: Omit<AnalysisInput, 'createdAt'>): StartThunk {
  return async (dispatch, getState, {analysisQueue, flushState}) => {
    const failedAnalysis = getState().pendingAnalysis;
    if (failedAnalysis) {
      dispatch(discardAnalysis(failedAnalysis.id));
    }
    // Queued, so that a cancelled run that is still ending cannot affect this one.
    await analysisQueue.enqueueTask(() => {
      dispatch(beginAnalysis({...input, createdAt: new Date().toISOString()}));
      return flushState();
    });
    dispatch(runPendingAnalysis());
    return {status: 'started', analysisId: input.id};
  };
}
