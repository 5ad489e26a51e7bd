import {transformPoint} from '../math/affineTransform';
import type {Point} from '../math/geometry';
import type {Picture} from '../sampling/picture';
import {createRegionTransform, createUprightRegion} from '../sampling/region';
import {findHeatmapPeaks} from './heatmapPeaks';
import type {Peak} from './heatmapPeaks';
import type {ImageModel} from './imageModels';

/** The crop on which the model was trained; see docs/racket-model.md. */
const CROP_SIDE_TORSOS = 2.8;
const TIP_CHANNEL = 0;
const GRIP_CHANNEL = 2;

/** Where the racket may be in one frame, in pixels of the picture. */
export interface RacketObservation {
  tips: Peak[];
  grips: Peak[];
}

export async function locateRacket(
  runRacketModel: ImageModel,
  picture: Picture,
  wrist: Point,
  torsoPixels: number,
): Promise<RacketObservation> {
  const crop = createRegionTransform(
    createUprightRegion(wrist, CROP_SIDE_TORSOS * torsoPixels),
  );
  const [heatmaps] = await runRacketModel(picture, crop);
  const findPeaks = (channel: number): Peak[] =>
    findHeatmapPeaks(heatmaps, channel).map(peak => ({
      ...peak,
      ...transformPoint(crop, peak),
    }));
  return {
    tips: findPeaks(TIP_CHANNEL),
    grips: findPeaks(GRIP_CHANNEL),
  };
}
