import {execFileSync} from 'node:child_process';
import {join} from 'node:path';

import {test} from '@playwright/test';

const SAMPLES_DIRECTORY = join(__dirname, '../../samples');

export const WEAK_FOREHAND = join(SAMPLES_DIRECTORY, 'forehand-weak.mp4');
export const BETTER_FOREHAND = join(SAMPLES_DIRECTORY, 'forehand-better.mp4');
export const DARK_FOREHAND = join(SAMPLES_DIRECTORY, 'forehand-dark.mp4');
export const LEFT_HANDED_FOREHAND = join(
  SAMPLES_DIRECTORY,
  'forehand-left-handed.mp4',
);

/** Runs ffmpeg on `inputPath` and returns the output's path in the test's directory. */
export function convertClip(
  inputPath: string,
  ffmpegOptions: string,
  outputName: string,
): string {
  const outputPath = test.info().outputPath(outputName);
  const inputOptions = ['-v', 'error', '-i', inputPath];
  execFileSync('ffmpeg', [
    ...inputOptions,
    ...ffmpegOptions.split(' '),
    outputPath,
  ]);
  return outputPath;
}
