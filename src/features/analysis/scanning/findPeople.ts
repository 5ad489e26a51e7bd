import {detectPeople} from '../inference/detectPeople';
import type {Detection} from '../inference/detectPeople';
import {estimatePose} from '../inference/estimatePose';
import type {PoseEstimate} from '../inference/estimatePose';
import type {ImageModels} from '../inference/imageModels';
import {interpolatePoint} from '../math/geometry';
import type {Picture} from '../sampling/picture';
import {createUprightRegion} from '../sampling/region';
import type {Region} from '../sampling/region';
import type {Size} from '../types';
import {isContinuousStep, isSameBody, isUprightBody} from './bodyRegions';

const CENTER_TILE_SHARE = 0.6;

/** Returns sets of ever smaller tiles: the detector misses a body under a fifth of its input. */
export function createTileLevels({width, height}: Size): Region[][] {
  const center = {x: width / 2, y: height / 2};
  const shortSide = Math.min(width, height);
  const firstCenter = {x: shortSide / 2, y: shortSide / 2};
  return [
    [createUprightRegion(center, Math.max(width, height))],
    [0, 1, 2].map(tileIndex =>
      createUprightRegion(
        interpolatePoint(firstCenter, center, tileIndex),
        shortSide,
      ),
    ),
    [createUprightRegion(center, CENTER_TILE_SHARE * shortSide)],
  ];
}

/** Returns the upright people in `tiles` whom the pose model confirms, except those in `knownRegions`. */
export async function findPeople(
  models: ImageModels,
  picture: Picture,
  tiles: Region[],
  knownRegions: Region[],
): Promise<PoseEstimate[]> {
  const detections: Detection[] = [];
  for (const tile of tiles) {
    detections.push(...(await detectPeople(models.detector, picture, tile)));
  }
  detections.sort((first, second) => second.probability - first.probability);

  const visitedRegions = [...knownRegions];
  const isVisited = (region: Region): boolean =>
    visitedRegions.some(visitedRegion => isSameBody(visitedRegion, region));
  const people: PoseEstimate[] = [];
  for (const {region} of detections) {
    if (!isUprightBody(region) || isVisited(region)) {
      continue;
    }
    const person = await estimatePose(models.poseLite, picture, region);
    if (
      person &&
      isContinuousStep(region, person.region) &&
      !isVisited(person.region)
    ) {
      people.push(person);
      visitedRegions.push(person.region);
    }
    visitedRegions.push(region);
  }
  return people;
}
