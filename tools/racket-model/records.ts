import type {Vector2Tuple} from 'three';

/**
 * The bounding box of one layer. Its premultiplied
 * RGBA pixels are in `sprites.bin`, in the order of the records: each scene's
 * body, then its rackets.
 */
export interface SpriteBounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Points and bounds are in pixels from the mid-shoulder, with y down. */
export interface RacketRecord {
  bounds: SpriteBounds;
  tip: Vector2Tuple;
  head: Vector2Tuple;
  grip: Vector2Tuple;
  /** The unit grip-to-tip vector along the view ray; positive is away. */
  shaftDepth: number;
}

/** One posed body, and alternative rackets that the body already occludes. */
export interface SceneRecord {
  bounds: SpriteBounds;
  racketWrist: Vector2Tuple;
  freeWrist: Vector2Tuple;
  torsoLengthPx: number;
  rackets: RacketRecord[];
}
