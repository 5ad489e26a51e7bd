import {loadTensorflowModel} from 'react-native-fast-tflite';

import {modelRuntime} from './modelRuntime';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('./assetResolver', () => ({
  assetResolver: {resolveFilePath: async () => '/My App/racket.tflite'},
}));
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(async () => ({
    inputs: [{shape: [1, 2, 2]}],
    run: async ([input]) => [new Float32Array(input).map(x => 2 * x).buffer],
  })),
}));

it('loads the model from a file URI without a GPU delegate', async () => {
  await modelRuntime.loadModel('racket');

  expect(loadTensorflowModel).toHaveBeenCalledWith(
    {url: 'file:///My%20App/racket.tflite'},
    [],
  );
});

it('returns the output buffers as float arrays', async () => {
  const model = await modelRuntime.loadModel('racket');

  const outputs = await model.run(Float32Array.of(1, 2, 3, 4));

  expect(outputs).toEqual([Float32Array.of(2, 4, 6, 8)]);
});

it('rejects an input whose size differs from the input tensor', async () => {
  const model = await modelRuntime.loadModel('racket');

  await expect(model.run(new Float32Array(3))).rejects.toThrow(
    'racket input byteLength is 12, expected 16',
  );
});
