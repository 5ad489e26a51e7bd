import type {AnalysisModels} from 'features/analysis';
import type {Model, ModelName} from 'services/modelRuntime';

export interface InferenceMeter {
  models: AnalysisModels;
  counts: Record<ModelName, number>;
  elapsedMs: number;
}

/** Wraps `models` so that their runs are counted and timed, one at a time. */
export function createInferenceMeter(models: AnalysisModels): InferenceMeter {
  let lastRun = Promise.resolve<Float32Array[]>([]);
  const meter: InferenceMeter = {
    counts: {detector: 0, poseLite: 0, poseFull: 0, racket: 0},
    elapsedMs: 0,
    models: mapModels(name => ({
      run(input) {
        lastRun = lastRun.then(async () => {
          const startMs = performance.now();
          const outputs = await models[name].run(input);
          meter.elapsedMs += performance.now() - startMs;
          meter.counts[name] += 1;
          return outputs;
        });
        return lastRun;
      },
    })),
  };
  return meter;
}

export function mapModels(
  createModel: (name: ModelName) => Model,
): AnalysisModels {
  return {
    detector: createModel('detector'),
    poseLite: createModel('poseLite'),
    poseFull: createModel('poseFull'),
    racket: createModel('racket'),
  };
}
