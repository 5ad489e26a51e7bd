import type {ModelRuntime} from 'services/modelRuntime';

import type {AnalysisModels} from './types';

const modelCache = new WeakMap<ModelRuntime, Promise<AnalysisModels>>();

/** Loads the models once per runtime. The call after a failed load tries again. */
export function loadAnalysisModels(
  runtime: ModelRuntime,
): Promise<AnalysisModels> {
  let models = modelCache.get(runtime);
  if (!models) {
    models = loadAllModels(runtime);
    modelCache.set(runtime, models);
    models.catch(() => modelCache.delete(runtime));
  }
  return models;
}

async function loadAllModels(runtime: ModelRuntime): Promise<AnalysisModels> {
  const [detector, poseLite, poseFull, racket] = await Promise.all([
    runtime.loadModel('detector'),
    runtime.loadModel('poseLite'),
    runtime.loadModel('poseFull'),
    runtime.loadModel('racket'),
  ]);
  return {detector, poseLite, poseFull, racket};
}
