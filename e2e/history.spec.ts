import {statSync} from 'node:fs';

import {expect, restoreWeakForehand, test} from './fixtures';
import type {PreviewApp} from './support/PreviewApp';
import {BETTER_FOREHAND, WEAK_FOREHAND} from './support/sampleClips';
import {listStoredFiles} from './support/storedData';

restoreWeakForehand();

/** Identifies the playing clip by its size in bytes. */
async function expectPersonalBest(
  app: PreviewApp,
  score: number,
  clipPath: string,
) {
  const video = app.getButton(`Forehand, best ${score}`).locator('video');
  await expect(video).toHaveJSProperty('paused', false);
  const sizeBytes = await video.evaluate(async ({src}: HTMLVideoElement) => {
    const response = await fetch(src);
    return (await response.blob()).size;
  });
  expect(sizeBytes).toBe(statSync(clipPath).size);
}

test('a higher score shows its gain and becomes the personal best', async ({
  app,
  page,
  weakForehand,
}) => {
  await page.goto('/');

  await app.importForehand(BETTER_FOREHAND);

  const score = await app.waitForScore();
  expect(score).toBeGreaterThan(weakForehand.score);
  await expect(app.getText(`+${score - weakForehand.score}`)).toBeVisible();
  await expect(app.getText('New best')).toBeVisible();
  await app.pressButton('Done');
  await expectPersonalBest(app, score, BETTER_FOREHAND);
});

test('deleting the personal best restores the previous one', async ({
  app,
  page,
  weakForehand,
}) => {
  await page.goto('/');
  await app.importForehand(BETTER_FOREHAND);
  const bestScore = await app.waitForScore();
  await app.pressButton('Done');
  await app.openHistory('forehand');

  await app.swipeHistoryRow(bestScore);
  await app.pressDeleteAction(bestScore);
  await app.pressButton('Delete');

  await expect(app.getHistoryRow(bestScore)).toHaveCount(0);
  await app.pressButton('Back');
  await expectPersonalBest(app, weakForehand.score, WEAK_FOREHAND);
});

test('a reload keeps the history and the quota', async ({
  app,
  page,
  weakForehand,
}) => {
  await page.goto('/');
  await app.openHistory('forehand');

  await page.reload();

  await expectPersonalBest(app, weakForehand.score, WEAK_FOREHAND);
  await expect(app.getText('1 free left')).toBeVisible();
});

test('"Delete all data" leaves no file', async ({app, page}) => {
  await page.goto('/');
  await app.pressButton('Settings');
  expect(await listStoredFiles(page)).toHaveLength(3);

  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');

  await expect(app.getText('All clips and scores were deleted.')).toBeVisible();
  expect(await listStoredFiles(page)).toEqual([]);
});
