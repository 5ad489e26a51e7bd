// Entry point of the Web Worker that stands in for the phone's inference thread.
import {loadLiteRt} from '@litertjs/core';

import type {Model, ModelName} from 'services/modelRuntime';

import {compileLiteRtModel} from '../liteRtModel';

export type WorkerRequest =
  | {type: 'compile'; name: ModelName; modelBytes: Uint8Array}
  | {type: 'run'; name: ModelName; input: Float32Array<ArrayBuffer>};

export type WorkerResponse = {outputs: Float32Array[]} | {error: unknown};

const LITERT_URL = '/litert/';

// Emscripten's options. By default it prints informational lines as errors.
Object.assign(globalThis, {
  Module: {
    locateFile: (fileName: string) => LITERT_URL + fileName,
    printErr: console.debug,
  },
});

const liteRtLoaded = loadLiteRt(LITERT_URL);
const models = new Map<ModelName, Model>();

async function handleRequest(request: WorkerRequest): Promise<Float32Array[]> {
  await liteRtLoaded;
  if (request.type === 'compile') {
    models.set(request.name, await compileLiteRtModel(request.modelBytes));
    return [];
  }
  const model = models.get(request.name);
  if (!model) {
    throw new Error(`Model ${request.name} is not compiled`);
  }
  return model.run(request.input);
}

globalThis.onmessage = ({data, ports: [port]}: MessageEvent<WorkerRequest>) => {
  handleRequest(data).then(
    outputs => port.postMessage({outputs} satisfies WorkerResponse),
    error => port.postMessage({error} satisfies WorkerResponse),
  );
};
