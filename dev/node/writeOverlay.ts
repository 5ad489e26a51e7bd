import {execFileSync} from 'node:child_process';

import {computePlayerBounds} from 'features/analysis';
import type {FrameKeypoints, JointName, StrokeRating} from 'features/analysis';
import {
  computeDistance,
  interpolatePoint,
} from 'features/analysis/math/geometry';
import type {Point} from 'features/analysis/math/geometry';
import {PictureReader} from 'features/analysis/sampling/PictureReader';
import {
  createRegionTransform,
  createUprightRegion,
} from 'features/analysis/sampling/region';
import type {Region} from 'features/analysis/sampling/region';
import {sampleTensor} from 'features/analysis/sampling/sampleTensor';
import {createTensor} from 'features/analysis/sampling/tensor';

import {ffmpegDecoder} from './ffmpegDecoder';

const TILE_SIDE = 280;
const COLUMN_COUNT = 6;
const ROW_COUNT = 4;

const WHITE = [255, 255, 255];
const GOLD = [255, 210, 60];
const RED = [230, 40, 40];

const JOINT_CHAINS: JointName[][] = [
  [
    'leftWrist',
    'leftElbow',
    'leftShoulder',
    'rightShoulder',
    'rightElbow',
    'rightWrist',
  ],
  ['leftShoulder', 'leftHip', 'leftKnee', 'leftAnkle'],
  ['rightShoulder', 'rightHip', 'rightKnee', 'rightAnkle'],
  ['leftHip', 'rightHip'],
];
const KEY_FRAME_UNDERLINE = [
  {x: 0, y: TILE_SIDE - 4},
  {x: TILE_SIDE, y: TILE_SIDE - 4},
  {x: TILE_SIDE, y: TILE_SIDE - 5},
  {x: 0, y: TILE_SIDE - 5},
];

function drawPolyline(
  tile: Uint8Array,
  points: Point[],
  color: number[],
): void {
  points.slice(1).forEach((end, index) => {
    const length = computeDistance(points[index], end);
    for (let distance = 0; distance < length; distance += 0.5) {
      const {x, y} = interpolatePoint(points[index], end, distance / length);
      if (x >= 0 && y >= 0 && x < TILE_SIDE && y < TILE_SIDE) {
        tile.set(color, 3 * (Math.floor(y) * TILE_SIDE + Math.floor(x)));
      }
    }
  });
}

function computeSwingRegion({frames, pictureSize}: StrokeRating): Region {
  const {x, y, width, height} = computePlayerBounds(frames);
  return createUprightRegion(
    {
      x: (x + width / 2) * pictureSize.width,
      y: (y + height / 2) * pictureSize.height,
    },
    1.1 * Math.max(width * pictureSize.width, height * pictureSize.height),
  );
}

function drawKeypoints(
  tile: Uint8Array,
  frame: FrameKeypoints,
  rating: StrokeRating,
  region: Region,
): void {
  const {width, height} = rating.pictureSize;
  const mapToTile = ({x, y}: Point): Point => ({
    x: TILE_SIDE * (0.5 + (x * width - region.center.x) / region.side),
    y: TILE_SIDE * (0.5 + (y * height - region.center.y) / region.side),
  });
  for (const chain of JOINT_CHAINS) {
    drawPolyline(
      tile,
      chain.map(name => mapToTile(frame.joints[name])),
      WHITE,
    );
  }
  if (frame.racketTip) {
    const wrist = frame.joints[`${rating.handedness}Wrist`];
    drawPolyline(tile, [wrist, frame.racketTip].map(mapToTile), GOLD);
  }
}

/** Returns the key frames and evenly spaced frames, as many as the sheet holds. */
function selectFrameIndexes({
  frames,
  keyFrameIndexes,
}: StrokeRating): Set<number> {
  const keyIndexes = Object.values(keyFrameIndexes);
  const length = COLUMN_COUNT * ROW_COUNT - keyIndexes.length;
  const spacedIndexes = Array.from({length}, (_, index) =>
    Math.floor((index * frames.length) / length),
  );
  return new Set([...keyIndexes, ...spacedIndexes]);
}

/** Writes a contact sheet of the tracked swing, with the key frames underlined in red. */
export async function writeOverlay(
  clipPath: string,
  rating: StrokeRating,
  outputPath: string,
): Promise<void> {
  const {frames, keyFrameIndexes} = rating;
  const region = computeSwingRegion(rating);
  const selectedIndexes = selectFrameIndexes(rating);
  const tensor = createTensor({width: TILE_SIDE, height: TILE_SIDE}, [0, 255]);
  const tiles: Uint8Array[] = [];

  const reader = await PictureReader.openClip(ffmpegDecoder, clipPath, false);
  const range = {
    startMs: frames[0].timeMs,
    endMs: frames[frames.length - 1].timeMs,
  };
  await reader.visitPictures(range, 0, async picture => {
    const frameIndex = frames.findIndex(
      ({timeMs}) => timeMs === picture.frame.timeMs,
    );
    if (selectedIndexes.has(frameIndex)) {
      sampleTensor(picture, createRegionTransform(region), tensor);
      const tile = Uint8Array.from(tensor.values);
      drawKeypoints(tile, frames[frameIndex], rating, region);
      if (Object.values(keyFrameIndexes).includes(frameIndex)) {
        drawPolyline(tile, KEY_FRAME_UNDERLINE, RED);
      }
      tiles.push(tile);
    }
  });
  await reader.closeClip();

  execFileSync(
    'ffmpeg',
    [
      ...['-v', 'error', '-y', '-f', 'rawvideo', '-pixel_format', 'rgb24'],
      ...['-video_size', `${TILE_SIDE}x${TILE_SIDE}`, '-i', '-'],
      ...['-vf', `tile=${COLUMN_COUNT}x${ROW_COUNT}`, outputPath],
    ],
    {input: Buffer.concat(tiles)},
  );
}
