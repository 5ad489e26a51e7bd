import {readFileSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {compileFunction} from 'node:vm';

import {getGlobalLiteRtPromise, loadLiteRt} from '@litertjs/core';

import type {ModelName, ModelRuntime} from 'services/modelRuntime';

import {compileLiteRtModel} from '../liteRtModel';

const ROOT_DIRECTORY = join(__dirname, '../..');
const POSE_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules/@mediapipe/pose');
const WASM_DIRECTORY = join(
  ROOT_DIRECTORY,
  'node_modules/@litertjs/core/wasm/',
);

const MODEL_PATHS: Record<ModelName, string> = {
  detector: join(POSE_DIRECTORY, 'pose_solution_packed_assets.data'),
  poseLite: join(POSE_DIRECTORY, 'pose_landmark_lite.tflite'),
  poseFull: join(POSE_DIRECTORY, 'pose_landmark_full.tflite'),
  racket: join(ROOT_DIRECTORY, 'src/assets/models/racket.tflite'),
};

/** LiteRT.js loads its Emscripten script as a web worker would; Node has no such call. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}; return ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname']);
  Object.assign(globalThis, {
    ModuleFactory: runScript(require, dirname(scriptPath)),
  });
}

async function startLiteRt(): Promise<void> {
  const silentModule = {print: () => {}, printErr: () => {}};
  Object.assign(globalThis, {
    self: globalThis,
    importScripts,
    Module: silentModule,
  });
  // LiteRT.js warns that Node has no WebGPU, which the models do not use.
  const {warn} = console;
  console.warn = () => {};
  await loadLiteRt(WASM_DIRECTORY);
  console.warn = warn;
}

export const nodeModelRuntime: ModelRuntime = {
  async loadModel(name) {
    await (getGlobalLiteRtPromise() ?? startLiteRt());
    return compileLiteRtModel(
      new Uint8Array(await readFile(MODEL_PATHS[name])),
    );
  },
};
