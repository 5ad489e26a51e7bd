import {transformPoint} from '../math/affineTransform';
import type {Point} from '../math/geometry';
import type {Picture} from '../sampling/picture';
import {createRegionTransform} from '../sampling/region';
import type {Region} from '../sampling/region';
import {computeSigmoid, createBodyRegion} from './blazePose';
import {DETECTOR_INPUT_SIDE} from './imageModels';
import type {ImageModel} from './imageModels';

const ANCHOR_LAYERS = [
  {gridSide: 28, anchorsPerCell: 2},
  {gridSide: 14, anchorsPerCell: 2},
  {gridSide: 7, anchorsPerCell: 6},
];
/** Each anchor has a face box, then four points as offsets in input pixels. */
const VALUES_PER_ANCHOR = 12;
const HIP_CENTER_OFFSET = 4;
const TOP_POINT_OFFSET = 6;
/** A probability of 0.7. Roof trusses and fences reach 0.66. */
const MIN_LOGIT = 0.85;

const ANCHORS: Point[] = ANCHOR_LAYERS.flatMap(({gridSide, anchorsPerCell}) =>
  Array.from({length: gridSide * gridSide * anchorsPerCell}, (_, index) => {
    const cellIndex = Math.floor(index / anchorsPerCell);
    return {
      x: ((cellIndex % gridSide) + 0.5) / gridSide,
      y: (Math.floor(cellIndex / gridSide) + 0.5) / gridSide,
    };
  }),
);

export interface Detection {
  region: Region;
  probability: number;
}

/** Returns a detection for each anchor that fires in `tile`, so several for one person. */
export async function detectPeople(
  runDetector: ImageModel,
  picture: Picture,
  tile: Region,
): Promise<Detection[]> {
  const crop = createRegionTransform(tile);
  const [offsets, logits] = await runDetector(picture, crop);

  function readPoint(anchorIndex: number, valueOffset: number): Point {
    const index = anchorIndex * VALUES_PER_ANCHOR + valueOffset;
    return transformPoint(crop, {
      x: ANCHORS[anchorIndex].x + offsets[index] / DETECTOR_INPUT_SIDE,
      y: ANCHORS[anchorIndex].y + offsets[index + 1] / DETECTOR_INPUT_SIDE,
    });
  }

  const detections: Detection[] = [];
  logits.forEach((logit, anchorIndex) => {
    if (logit >= MIN_LOGIT) {
      const hipCenter = readPoint(anchorIndex, HIP_CENTER_OFFSET);
      const topPoint = readPoint(anchorIndex, TOP_POINT_OFFSET);
      const region = createBodyRegion(hipCenter, topPoint);
      detections.push({region, probability: computeSigmoid(logit)});
    }
  });
  return detections;
}
