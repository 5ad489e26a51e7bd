import {loadTensorflowModel, type TfliteModel} from 'react-native-fast-tflite';

import {MODEL_ASSETS} from 'assets/models';
import type {Model, ModelName, ModelRuntime} from 'services/modelRuntime';

import {assetResolver} from './assetResolver';
import {convertPathToUri} from './files';

function getInputByteLength(tfliteModel: TfliteModel): number {
  const [{shape}] = tfliteModel.inputs;
  const elementCount = shape.reduce((product, size) => product * size, 1);
  return elementCount * Float32Array.BYTES_PER_ELEMENT;
}

function createModel(name: ModelName, tfliteModel: TfliteModel): Model {
  const expectedByteLength = getInputByteLength(tfliteModel);
  return {
    async run({buffer}) {
      // fast-tflite ignores a buffer of another size and reruns the previous input.
      if (buffer.byteLength !== expectedByteLength) {
        throw new Error(
          `${name} input byteLength is ${buffer.byteLength}, expected ${expectedByteLength}`,
        );
      }
      const outputs = await tfliteModel.run([buffer]);
      return outputs.map(output => new Float32Array(output));
    },
  };
}

export const modelRuntime: ModelRuntime = {
  async loadModel(name) {
    const path = await assetResolver.resolveFilePath(MODEL_ASSETS[name]);
    const url = convertPathToUri(path);
    // No GPU delegate: its 16-bit arithmetic would make scores depend on the phone.
    return createModel(name, await loadTensorflowModel({url}, []));
  },
};
