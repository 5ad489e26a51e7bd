import type {AnalysisModels} from 'features/analysis';
import type {Model, ModelName} from 'services/modelRuntime';

export interface InferenceMeter {
  models: AnalysisModels;
  counts: Record<ModelName, number>;
}

/** Wraps `models` so that each counts its runs. */
export function createInferenceMeter(models: AnalysisModels): InferenceMeter {
  const counts = {detector: 0, poseLite: 0, poseFull: 0, racket: 0};
  return {
    counts,
    models: mapModels(name => ({
      run(input) {
        counts[name] += 1;
        return models[name].run(input);
      },
    })),
  };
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
