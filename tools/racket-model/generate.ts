import {appendFile, mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {openRenderPage, type RenderPage} from '../renderer/renderPage';
import type {SceneRecord} from './records';

const BATCH_SIZE = 100;
/** Every picture has its own seed; this keeps two data sets' seeds apart. */
const SEED_STRIDE = 1_000_000;

function parseCount(optionName: string, text: string): number {
  if (!/^\d+$/.test(text)) {
    throw new Error(`--${optionName} is "${text}", expected a whole number`);
  }
  return Number(text);
}

function* generateSeedBatches(
  label: string,
  seed: number,
  count: number,
): Generator<number[]> {
  const seeds = Array.from(
    {length: count},
    (_, index) => seed * SEED_STRIDE + index,
  );
  for (let start = 0; start < count; start += BATCH_SIZE) {
    yield seeds.slice(start, start + BATCH_SIZE);
    console.log(`${Math.min(start + BATCH_SIZE, count)} of ${count} ${label}`);
  }
}

async function writeBackgrounds(
  page: RenderPage,
  directory: string,
  seedBatches: Iterable<number[]>,
): Promise<void> {
  const pixelPath = path.join(directory, 'backgrounds.bin');
  await writeFile(pixelPath, '');
  for (const seeds of seedBatches) {
    await page.callFunction('renderBackgrounds', seeds, bytes =>
      appendFile(pixelPath, bytes),
    );
  }
}

async function writeScenes(
  page: RenderPage,
  directory: string,
  seedBatches: Iterable<number[]>,
): Promise<void> {
  const pixelPath = path.join(directory, 'sprites.bin');
  const recordPath = path.join(directory, 'scenes.jsonl');
  await Promise.all([writeFile(pixelPath, ''), writeFile(recordPath, '')]);
  for (const seeds of seedBatches) {
    const records = await page.callFunction<SceneRecord[]>(
      'renderScenes',
      seeds,
      bytes => appendFile(pixelPath, bytes),
    );
    const lines = records.map(record => `${JSON.stringify(record)}\n`);
    await appendFile(recordPath, lines.join(''));
  }
}

async function runWithPage(
  callback: (page: RenderPage) => Promise<void>,
): Promise<void> {
  const page = await openRenderPage(
    path.join(import.meta.dirname, 'page/main.ts'),
  );
  await callback(page).finally(() => page.close());
}

const {values: options} = parseArgs({
  options: {
    output: {
      type: 'string',
      default: path.join(import.meta.dirname, 'output/training'),
    },
    seed: {type: 'string', default: '1'},
    scenes: {type: 'string', default: '6000'},
    backgrounds: {type: 'string', default: '2500'},
  },
});
const dataSeed = parseCount('seed', options.seed);
const sceneCount = parseCount('scenes', options.scenes);
const backgroundCount = parseCount('backgrounds', options.backgrounds);

await mkdir(options.output, {recursive: true});
await Promise.all([
  runWithPage(page =>
    writeBackgrounds(
      page,
      options.output,
      generateSeedBatches('backgrounds', dataSeed, backgroundCount),
    ),
  ),
  runWithPage(page =>
    writeScenes(
      page,
      options.output,
      generateSeedBatches('scenes', dataSeed, sceneCount),
    ),
  ),
]);
