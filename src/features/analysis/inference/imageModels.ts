import type {Model, ModelName} from 'services/modelRuntime';

import type {AffineTransform} from '../math/affineTransform';
import type {Picture} from '../sampling/picture';
import {sampleTensor} from '../sampling/sampleTensor';
import {createTensor} from '../sampling/tensor';
import type {AnalysisModels} from '../types';

export const DETECTOR_INPUT_SIDE = 224;
export const POSE_INPUT_SIDE = 256;
const RACKET_INPUT_SIDE = 128;

/** Samples a crop and starts an inference on it. `picture` is not read after the call returns. */
export type ImageModel = (
  picture: Picture,
  crop: AffineTransform,
) => Promise<Float32Array[]>;

export type ImageModels = Record<ModelName, ImageModel>;

/** Gives each model one reused input tensor. No inference starts once `signal` is aborted. */
export function createImageModels(
  models: AnalysisModels,
  signal?: AbortSignal,
): ImageModels {
  function createImageModel(
    model: Model,
    side: number,
    valueRange: [number, number],
  ): ImageModel {
    const tensor = createTensor({width: side, height: side}, valueRange);
    return async (picture, crop) => {
      if (signal?.aborted) {
        throw new Error('signal is aborted');
      }
      sampleTensor(picture, crop, tensor);
      return model.run(tensor.values);
    };
  }

  return {
    detector: createImageModel(models.detector, DETECTOR_INPUT_SIDE, [-1, 1]),
    poseLite: createImageModel(models.poseLite, POSE_INPUT_SIDE, [0, 1]),
    poseFull: createImageModel(models.poseFull, POSE_INPUT_SIDE, [0, 1]),
    racket: createImageModel(models.racket, RACKET_INPUT_SIDE, [0, 255]),
  };
}
