import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {openRenderPage, type RenderPage} from './renderPage';
import type {Shot} from './shot';

/** Runs `task` with a page that `renderFrames` accepts, then closes the page. */
export async function runWithRenderPage(
  task: (page: RenderPage) => Promise<void>,
): Promise<void> {
  const page = await openRenderPage(
    path.join(import.meta.dirname, 'page/main.ts'),
  );
  try {
    await task(page);
  } finally {
    await page.close();
  }
}

/** Returns one RGBA buffer of `shot.size` for each time. */
export async function renderFrames(
  page: RenderPage,
  shot: Shot,
  timesSeconds: number[],
): Promise<Buffer[]> {
  const frames: Buffer[] = [];
  await page.callFunction('renderFrames', {shot, timesSeconds}, frame => {
    frames.push(frame);
  });
  return frames;
}

/** Returns one frame without motion blur. */
export async function renderPicture(
  page: RenderPage,
  shot: Shot,
  timeSeconds: number,
): Promise<Sharp> {
  const [frame] = await renderFrames(page, {...shot, quality: 'still'}, [
    timeSeconds,
  ]);
  return sharp(frame, {raw: {...shot.size, channels: 4}}).jpeg({
    quality: 88,
    force: false,
  });
}
