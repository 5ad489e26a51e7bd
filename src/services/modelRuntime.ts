export type ModelName = 'detector' | 'poseLite' | 'poseFull' | 'racket';

export interface Model {
  /**
   * Runs one inference; one at a time per model. `input` must stay unchanged
   * until it resolves, and the outputs are valid until the next run starts.
   */
  run(input: Float32Array<ArrayBuffer>): Promise<Float32Array[]>;
}

export interface ModelRuntime {
  loadModel(name: ModelName): Promise<Model>;
}
