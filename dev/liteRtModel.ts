import {loadAndCompile, Tensor} from '@litertjs/core';

import type {Model} from 'services/modelRuntime';

/** Compiles a `.tflite` file for the CPU. `loadLiteRt` must have resolved. */
export async function compileLiteRtModel(
  modelBytes: Uint8Array,
): Promise<Model> {
  const model = await loadAndCompile(modelBytes, {accelerator: 'wasm'});
  const inputShape = Array.from(model.getInputDetails()[0].shape);
  return {
    async run(input) {
      const inputTensor = new Tensor(input, inputShape);
      const outputTensors = await model.run([inputTensor]);
      const outputs = outputTensors.map(
        tensor => tensor.toTypedArray() as Float32Array,
      );
      [inputTensor, ...outputTensors].forEach(tensor => tensor.delete());
      return outputs;
    },
  };
}
