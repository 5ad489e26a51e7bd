import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {computePosterBounds} from 'features/analysis/playerBounds';
import type {StrokeRating} from 'features/analysis/types';
import type {StrokeId} from 'features/strokes';
import sharp from 'sharp';
import {PREVIEW_SHEET_LAYOUT} from '../../../src/assets/references/previewSheetLayout';
import {analyzeVideo} from '../analyzeVideo';
import {createClip} from '../clip';
import {renderFrames, renderPicture} from '../frames';
import {REPOSITORY_DIRECTORY} from '../paths';
import type {RenderPage} from '../renderPage';
import {renderVideo} from '../video';
import {frameShot} from './framing';

const STILL_HEIGHT_PIXELS = 720;
/** Seven sheets of 25 such cells decode to 49 MB. */
const PREVIEW_CELL_PIXELS = 264;
const PREVIEW_CONTACT_CELL_INDEX = 13;
/** A cell is square, so a wide swing needs vertical margins to fit across it. */
const PREVIEW_MARGINS = {
  wideSwing: {topMargin: 0.25, bottomMargin: 0.13},
  tallSwing: {topMargin: 0.08, bottomMargin: 0.05},
};
const RATING_DECIMAL_COUNT = 4;
/** Fields of the `analyze` command's output that are no part of the rating. */
const DIAGNOSTIC_FIELDS = ['status', 'inferenceCounts'];

function getReferencePath(strokeId: StrokeId, suffix: string): string {
  return path.join(
    REPOSITORY_DIRECTORY,
    'src/assets/references',
    strokeId + suffix,
  );
}

export function renderReferenceVideo(
  page: RenderPage,
  strokeId: StrokeId,
): Promise<void> {
  return renderVideo(
    page,
    createClip(strokeId),
    getReferencePath(strokeId, '.mp4'),
  );
}

function serializeRating(rating: StrokeRating): string {
  return JSON.stringify(rating, (key, value) => {
    if (DIAGNOSTIC_FIELDS.includes(key)) {
      return undefined;
    }
    return typeof value === 'number'
      ? Number(value.toFixed(RATING_DECIMAL_COUNT))
      : value;
  });
}

/** The app draws the rating's keypoints on the still, so it shows the rated contact frame. */
async function renderStill(
  page: RenderPage,
  rating: StrokeRating,
): Promise<void> {
  const clip = createClip(rating.strokeId);
  const crop = computePosterBounds(rating);
  const aspectRatio =
    (crop.width * clip.size.width) / (crop.height * clip.size.height);
  const size = {
    width: Math.round(STILL_HEIGHT_PIXELS * aspectRatio),
    height: STILL_HEIGHT_PIXELS,
  };
  const {timeMs} = rating.frames[rating.keyFrameIndexes.contact];
  const picture = await renderPicture(
    page,
    {...clip, crop, size},
    clip.intervalSeconds[0] + timeMs / 1000,
  );
  await picture.toFile(getReferencePath(rating.strokeId, '_still.jpg'));
}

/** Writes the pipeline's rating of the reference video, and the still that matches it. */
export async function rateReference(
  page: RenderPage,
  strokeId: StrokeId,
): Promise<void> {
  const output = await analyzeVideo(
    getReferencePath(strokeId, '.mp4'),
    strokeId,
    'right',
  );
  if (output.status === 'failed') {
    throw new Error(
      `the ${strokeId} reference failed with ${output.failureReason}`,
    );
  }
  await writeFile(
    getReferencePath(strokeId, '.json'),
    `${serializeRating(output)}\n`,
  );
  await renderStill(page, output);
  const contactErrorMs =
    output.contactTimeMs + 1000 * createClip(strokeId).intervalSeconds[0];
  console.log(
    `  score ${output.score}, contact error ${Math.round(contactErrorMs)} ms`,
  );
}

export async function renderPreviewSheet(
  page: RenderPage,
  strokeId: StrokeId,
): Promise<void> {
  const {columnCount, rowCount, frameDurationMs} = PREVIEW_SHEET_LAYOUT;
  const size = {width: PREVIEW_CELL_PIXELS, height: PREVIEW_CELL_PIXELS};
  const timesSeconds = Array.from(
    {length: columnCount * rowCount},
    (_, index) =>
      ((index - PREVIEW_CONTACT_CELL_INDEX) * frameDurationMs) / 1000,
  );
  const shot = frameShot(createClip(strokeId), timesSeconds, {
    size,
    centerX: 0.5,
    ...PREVIEW_MARGINS[strokeId === 'kick_smash' ? 'tallSwing' : 'wideSwing'],
  });
  const cells = (await renderFrames(page, shot, timesSeconds)).map(
    (input, index) => ({
      input,
      raw: {...size, channels: 4 as const},
      left: (index % columnCount) * size.width,
      top: Math.floor(index / columnCount) * size.height,
    }),
  );
  await sharp({
    create: {
      width: columnCount * size.width,
      height: rowCount * size.height,
      channels: 3,
      background: 'black',
    },
  })
    .composite(cells)
    .toFile(getReferencePath(strokeId, '_preview.jpg'));
}
