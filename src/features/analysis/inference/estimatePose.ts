import {transformPoint} from '../math/affineTransform';
import type {Point, Vector3} from '../math/geometry';
import {computeMeanVisibility, mapJoints} from '../pose';
import type {Pose} from '../pose';
import {isInsidePicture} from '../sampling/picture';
import type {Picture} from '../sampling/picture';
import {createRegionTransform} from '../sampling/region';
import type {Region} from '../sampling/region';
import type {JointName} from '../types';
import {computeSigmoid, createBodyRegion} from './blazePose';
import {POSE_INPUT_SIDE} from './imageModels';
import type {ImageModel} from './imageModels';

const LANDMARK_INDEXES: Record<JointName, number> = {
  nose: 0,
  leftEye: 2,
  rightEye: 5,
  leftEar: 7,
  rightEar: 8,
  leftShoulder: 11,
  rightShoulder: 12,
  leftElbow: 13,
  rightElbow: 14,
  leftWrist: 15,
  rightWrist: 16,
  leftHip: 23,
  rightHip: 24,
  leftKnee: 25,
  rightKnee: 26,
  leftAnkle: 27,
  rightAnkle: 28,
};
const HIP_CENTER_INDEX = 33;
const TOP_POINT_INDEX = 34;
const LANDMARK_COUNT = 39;
/** x, y, z, visibility logit, presence logit. */
const VALUES_PER_LANDMARK = 5;
const VISIBILITY_OFFSET = 3;

const HEATMAP_SIDE = 64;
const CENTROID_RADIUS_CELLS = 3;
const MIN_HEATMAP_PEAK = 0.5;

/** Visibility alone is no proof of a person: an empty court reaches 0.8. */
const MIN_POSE_PROBABILITY = 0.5;
const MIN_MEAN_VISIBILITY = 0.5;

export interface PoseEstimate {
  timeMs: number;
  pose: Pose;
  /** The crop in which the pose model sees this body best. */
  region: Region;
}

/** Returns null when `region` shows no person. */
export async function estimatePose(
  runPoseModel: ImageModel,
  picture: Picture,
  region: Region,
): Promise<PoseEstimate | null> {
  const crop = createRegionTransform(region);
  const [landmarks, [poseProbability], , heatmap, worldLandmarks] =
    await runPoseModel(picture, crop);

  function readPoint(landmarkIndex: number): Point {
    const offset = landmarkIndex * VALUES_PER_LANDMARK;
    const point = {
      x: landmarks[offset] / POSE_INPUT_SIDE,
      y: landmarks[offset + 1] / POSE_INPUT_SIDE,
    };
    return transformPoint(crop, refinePoint(point, heatmap, landmarkIndex));
  }

  const pose = mapJoints(name => {
    const index = LANDMARK_INDEXES[name];
    const logit = landmarks[index * VALUES_PER_LANDMARK + VISIBILITY_OFFSET];
    const point = readPoint(index);
    return {
      ...point,
      world: readWorldPoint(worldLandmarks, index, region.rotationRadians),
      visibility: isInsidePicture(picture, point) ? computeSigmoid(logit) : 0,
    };
  });
  if (
    poseProbability < MIN_POSE_PROBABILITY ||
    computeMeanVisibility(pose) < MIN_MEAN_VISIBILITY
  ) {
    return null;
  }
  return {
    timeMs: picture.frame.timeMs,
    pose,
    region: createBodyRegion(
      readPoint(HIP_CENTER_INDEX),
      readPoint(TOP_POINT_INDEX),
    ),
  };
}

/** Moves a point of the unit square to the centroid of a heatmap peak beside it. */
function refinePoint(
  point: Point,
  heatmap: Float32Array,
  landmarkIndex: number,
): Point {
  const [minColumn, maxColumn] = getCellRange(point.x);
  const [minRow, maxRow] = getCellRange(point.y);
  let peak = 0;
  let weightSum = 0;
  let columnSum = 0;
  let rowSum = 0;
  for (let row = minRow; row <= maxRow; row++) {
    for (let column = minColumn; column <= maxColumn; column++) {
      const cellOffset = (row * HEATMAP_SIDE + column) * LANDMARK_COUNT;
      const weight = computeSigmoid(heatmap[cellOffset + landmarkIndex]);
      peak = Math.max(peak, weight);
      weightSum += weight;
      columnSum += weight * column;
      rowSum += weight * row;
    }
  }
  const scale = 1 / (weightSum * HEATMAP_SIDE);
  return peak < MIN_HEATMAP_PEAK
    ? point
    : {x: columnSum * scale, y: rowSum * scale};
}

function getCellRange(coordinate: number): [number, number] {
  const cellIndex = Math.floor(coordinate * HEATMAP_SIDE);
  return [
    Math.max(0, cellIndex - CENTROID_RADIUS_CELLS),
    Math.min(HEATMAP_SIDE - 1, cellIndex + CENTROID_RADIUS_CELLS),
  ];
}

/** The model's world axes are the crop's, so this rotates them back. */
function readWorldPoint(
  worldLandmarks: Float32Array,
  landmarkIndex: number,
  rotationRadians: number,
): Vector3 {
  const x = worldLandmarks[landmarkIndex * 3];
  const y = worldLandmarks[landmarkIndex * 3 + 1];
  const z = worldLandmarks[landmarkIndex * 3 + 2];
  const cosine = Math.cos(rotationRadians);
  const sine = Math.sin(rotationRadians);
  return {x: x * cosine - y * sine, y: x * sine + y * cosine, z};
}
