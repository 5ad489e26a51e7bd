import {expect, test} from './fixtures';
import {DARK_FOREHAND, WEAK_FOREHAND} from './support/sampleClips';
import {listStoredFiles} from './support/storedData';

test.beforeEach(async ({page}) => {
  await page.goto('/?history=empty');
});

test('a dark clip fails and uses no free analysis', async ({app, page}) => {
  await app.importForehand(DARK_FOREHAND);

  expect(await app.waitForFailure()).toBe('This clip is too dark');
  await app.pressButton('Film again');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(app.getText('2 free left')).toBeVisible();
  expect(await listStoredFiles(page)).toEqual([]);
});

test('a file that is not a video fails as unreadable', async ({app}) => {
  await app.importForehand(__filename);

  expect(await app.waitForFailure()).toBe('We couldn’t open this clip');
});

test('Cancel leaves no file and no record, and uses no free analysis', async ({
  app,
  page,
}) => {
  await app.importForehand(WEAK_FOREHAND);
  await app.waitForTracking();
  expect(await listStoredFiles(page)).toHaveLength(1);

  await app.pressButton('Cancel');

  await expect(async () =>
    expect(await listStoredFiles(page)).toEqual([]),
  ).toPass();
  await page.reload();
  await expect(app.getButton('Forehand, Not analysed yet')).toBeVisible();
  await expect(app.getText('2 free left')).toBeVisible();
});

test('an analysis resumes after a reload and counts once', async ({
  app,
  page,
}) => {
  await app.importForehand(WEAK_FOREHAND);
  await app.waitForTracking();

  await page.reload();

  const score = await app.waitForScore();
  await app.pressButton('Done');
  await expect(app.getButton(`Forehand, best ${score}`)).toBeVisible();
  await expect(app.getText('1 free left')).toBeVisible();
});
