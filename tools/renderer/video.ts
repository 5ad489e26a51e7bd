import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdir, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Clip} from './clip';
import {renderFrames} from './frames';
import {listFrameTimes} from './motion/motion';
import type {RenderPage} from './renderPage';
import {computeTruth} from './truth';

const ENCODER_SETTINGS = {
  draft: {preset: 'veryfast', crf: 20},
  // Frame Review seeks frame by frame, and each seek decodes from a key frame.
  final: {preset: 'medium', crf: 19, g: 15},
};

function listArguments(options: Record<string, string | number>): string[] {
  return Object.entries(options).flatMap(([name, value]) => [
    `-${name}`,
    String(value),
  ]);
}

function listFilters({handedness, brightness}: Clip): string[] {
  return [
    ...(handedness === 'left' ? ['hflip'] : []),
    ...(brightness === 1
      ? []
      : [`lutrgb=r=val*${brightness}:g=val*${brightness}:b=val*${brightness}`]),
    'scale=out_color_matrix=bt709:out_range=tv',
    'format=yuv420p',
  ];
}

async function encodeVideo(
  frames: Buffer[],
  clip: Clip,
  outputPath: string,
): Promise<void> {
  const inputArguments = listArguments({
    loglevel: 'error',
    f: 'rawvideo',
    pixel_format: 'rgba',
    video_size: `${clip.size.width}x${clip.size.height}`,
    framerate: clip.framesPerSecond,
    i: 'pipe:',
  });
  const outputArguments = listArguments({
    vf: listFilters(clip).join(','),
    vcodec: 'libx264',
    ...ENCODER_SETTINGS[clip.quality],
    // Without B-frames the first presentation time is 0 and needs no edit list.
    bf: 0,
    colorspace: 'bt709',
    color_primaries: 'bt709',
    color_trc: 'bt709',
    color_range: 'tv',
    movflags: '+faststart',
    f: 'mp4',
  });
  const ffmpeg = spawn(
    'ffmpeg',
    [...inputArguments, ...outputArguments, '-y', outputPath],
    {stdio: ['pipe', 'inherit', 'inherit']},
  );
  frames.forEach(frame => ffmpeg.stdin.write(frame));
  ffmpeg.stdin.end();
  const [exitCode] = await once(ffmpeg, 'close');
  if (exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${exitCode} for ${outputPath}`);
  }
}

/** Writes an H.264 file. An existing file is replaced only by a complete one. */
export async function renderVideo(
  page: RenderPage,
  clip: Clip,
  videoPath: string,
): Promise<void> {
  const frames = await renderFrames(
    page,
    clip,
    listFrameTimes(clip.intervalSeconds, clip.framesPerSecond),
  );
  await mkdir(path.dirname(videoPath), {recursive: true});
  await encodeVideo(frames, clip, `${videoPath}.partial`);
  await rename(`${videoPath}.partial`, videoPath);
}

export function getTruthPath(videoPath: string): string {
  const {dir, name} = path.parse(videoPath);
  return path.join(dir, `${name}.truth.json`);
}

export async function renderVideoWithTruth(
  page: RenderPage,
  clip: Clip,
  videoPath: string,
): Promise<void> {
  await renderVideo(page, clip, videoPath);
  await writeFile(getTruthPath(videoPath), JSON.stringify(computeTruth(clip)));
}
