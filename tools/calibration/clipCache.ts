import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {runWithRenderPage} from '../renderer/frames';
import type {Truth} from '../renderer/truth';
import {getTruthPath, renderVideoWithTruth} from '../renderer/video';
import type {CalibrationCase} from './calibrationCase';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'output');

export function getVideoPath({fileName}: CalibrationCase): string {
  return path.join(OUTPUT_DIRECTORY, fileName);
}

/** A video is current when its truth file describes the same clip. */
function isCached(calibrationCase: CalibrationCase): boolean {
  const videoPath = getVideoPath(calibrationCase);
  if (!existsSync(videoPath) || !existsSync(getTruthPath(videoPath))) {
    return false;
  }
  const truth: Truth = JSON.parse(
    readFileSync(getTruthPath(videoPath), 'utf8'),
  );
  return JSON.stringify(truth.clip) === JSON.stringify(calibrationCase.clip);
}

export function writeCaseIndex(cases: CalibrationCase[]): void {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'cases.json'),
    JSON.stringify(
      cases,
      (key, value) => (key === 'clip' ? undefined : value),
      2,
    ),
  );
}

export async function renderMissingClips(
  cases: CalibrationCase[],
): Promise<void> {
  if (cases.every(isCached)) {
    return;
  }
  await runWithRenderPage(async page => {
    for (const calibrationCase of cases) {
      if (!isCached(calibrationCase)) {
        await renderVideoWithTruth(
          page,
          calibrationCase.clip,
          getVideoPath(calibrationCase),
        );
        console.log(`Rendered ${calibrationCase.fileName}`);
      }
    }
  });
}
