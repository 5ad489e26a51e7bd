import {type AppStore, importClip} from 'data';
import type {AnalysisOutcome, AnalysisRequest} from 'features/analysis';

import {waitUntilIdle} from './loadAppStore';

/** An implementation for a mocked `analyzeClip` that runs until it is aborted. */
export function runUntilAborted({
  signal,
}: AnalysisRequest): Promise<AnalysisOutcome> {
  return new Promise(resolve =>
    signal?.addEventListener('abort', () => resolve({status: 'cancelled'})),
  );
}

/** Resolves once all work that waits only for the in-memory fakes has run. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Imports a forehand clip and returns the analysis id once `analyzeClip` is running. */
export async function startOwnAnalysis(store: AppStore): Promise<string> {
  const result = await store.dispatch(importClip('forehand'));
  if (result.status !== 'started') {
    throw new Error(`importClip status is ${result.status}, expected started`);
  }
  await flushPromises();
  return result.analysisId;
}

/** Returns the analysis id once the analysis has finished or failed. */
export async function runOwnAnalysis(store: AppStore): Promise<string> {
  const analysisId = await startOwnAnalysis(store);
  await waitUntilIdle(store);
  return analysisId;
}
