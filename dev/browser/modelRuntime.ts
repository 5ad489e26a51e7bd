import {MODEL_ASSETS} from 'assets/models';
import type {ModelRuntime} from 'services/modelRuntime';

import {fetchAsset} from './assetResolver';
import type {WorkerRequest, WorkerResponse} from './modelWorker';

const WORKER_URL = '/dev/browser/modelWorker.bundle?platform=web';

let worker: Worker | undefined;

function sendRequest(request: WorkerRequest): Promise<Float32Array[]> {
  const {port1, port2} = new MessageChannel();
  worker ??= new Worker(WORKER_URL);
  worker.postMessage(request, [port2]);
  return new Promise((resolve, reject) => {
    port1.onmessage = ({data}: MessageEvent<WorkerResponse>) => {
      port1.close();
      return 'error' in data ? reject(data.error) : resolve(data.outputs);
    };
  });
}

/** Runs the bundled models with LiteRT.js, off the main thread. */
export const modelRuntime: ModelRuntime = {
  async loadModel(name) {
    const modelFile = await fetchAsset(MODEL_ASSETS[name]);
    const modelBytes = new Uint8Array(await modelFile.arrayBuffer());
    await sendRequest({type: 'compile', name, modelBytes});
    return {run: input => sendRequest({type: 'run', name, input})};
  },
};
