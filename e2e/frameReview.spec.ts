import {expect, restoreWeakForehand, test} from './fixtures';
import {readStoredRating} from './support/storedData';

restoreWeakForehand();

test('a red marker seeks to its frame and shows its note', async ({
  app,
  page,
  weakForehand,
}) => {
  await page.goto('/');
  const {marks, frames} = await readStoredRating(page);
  const frameIndex = Math.min(...marks.map(mark => mark.frameIndex));
  const frameCounter = app.getText(
    `Frame ${frameIndex + 1} / ${frames.length}`,
  );
  const note = app.getText(/Aim for/);
  await app.openHistory('forehand');
  await app.getHistoryRow(weakForehand.score).click();
  await app.pressButton('Review frames');
  await app.selectRadio('Follow-through');
  await app.getButton('Next frame').click({clickCount: 3});
  await expect(frameCounter.or(note)).toHaveCount(0);

  await app.pressButton(`Critical point 1 of ${marks.length}`);

  await expect(frameCounter).toBeVisible();
  await expect(note).toBeVisible();
  const getDisplayedFrameIndex = async () => {
    const positionMs = await page
      .locator('video')
      .evaluate((video: HTMLVideoElement) => video.currentTime * 1000);
    return frames.findLastIndex(({timeMs}) => timeMs <= positionMs);
  };
  await expect.poll(getDisplayedFrameIndex).toBe(frameIndex);
});
