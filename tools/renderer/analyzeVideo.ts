import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import type {FailureReason, StrokeRating} from 'features/analysis/types';
import type {Handedness, StrokeId} from 'features/strokes';
import {REPOSITORY_DIRECTORY} from './paths';

export type AnalyzeOutput =
  | {status: 'failed'; failureReason: FailureReason}
  | ({status: 'done'} & StrokeRating);

/** Runs the app's pipeline through the repository's `analyze` command. */
export async function analyzeVideo(
  videoPath: string,
  strokeId: StrokeId,
  handedness: Handedness,
): Promise<AnalyzeOutput> {
  const options = ['--stroke', strokeId, '--handedness', handedness, '--json'];
  const {stdout} = await promisify(execFile)(
    'npm',
    ['run', '--silent', 'analyze', '--', videoPath, ...options],
    {
      cwd: REPOSITORY_DIRECTORY,
      maxBuffer: Infinity,
    },
  );
  return JSON.parse(stdout);
}
