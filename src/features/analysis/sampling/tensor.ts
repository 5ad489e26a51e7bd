import type {Size} from '../types';

/** Interleaved RGB rows, from `blackValue` to `whiteValue`. */
export interface Tensor extends Size {
  values: Float32Array<ArrayBuffer>;
  blackValue: number;
  whiteValue: number;
}

export function createTensor(
  {width, height}: Size,
  [blackValue, whiteValue]: [number, number],
): Tensor {
  const values = new Float32Array(width * height * 3);
  return {width, height, values, blackValue, whiteValue};
}
