import type {Page} from '@playwright/test';

import {de} from 'i18n/de';
import {en} from 'i18n/en';

import {expect, restoreWeakForehand, test} from './fixtures';

restoreWeakForehand();
test.use({locale: 'de-DE'});

function listWords(text: string | object): string[] {
  return typeof text === 'string'
    ? (text
        .replace(/{{.*?}}/g, ' ')
        .toLowerCase()
        .match(/\p{L}{2,}/gu) ?? [])
    : Object.values(text).flatMap(listWords);
}

const GERMAN_WORDS = new Set(listWords(de));
const ENGLISH_ONLY_WORDS = new Set(
  listWords(en).filter(word => !GERMAN_WORDS.has(word)),
);

/** Searches the texts and accessible names of every screen on the stack. */
async function findEnglishWords(page: Page): Promise<string[]> {
  const texts = await page
    .locator('main *')
    .evaluateAll(elements =>
      elements.flatMap(({ariaLabel, childElementCount, textContent}) => [
        ariaLabel ?? '',
        childElementCount === 0 ? textContent : '',
      ]),
    );
  return listWords(texts).filter(word => ENGLISH_ONLY_WORDS.has(word));
}

test.beforeEach(async ({page}) => {
  await page.goto('/');
});

test('a German device shows History, Result and Frame Review in German', async ({
  app,
  page,
  weakForehand,
}) => {
  await app.pressButton('Vorhand');
  await app.getHistoryRow(weakForehand.score).click();
  await app.pressButton(de.result.compare);

  await expect(app.getButton(de.review.nextFrame)).toBeVisible();
  expect(await findEnglishWords(page)).toEqual([]);
});

test('a German device shows the picker, the guide and the camera in German', async ({
  app,
  page,
}) => {
  await app.openCamera();

  await expect(app.getButton(de.camera.recordButton.idle)).toBeVisible();
  expect(await findEnglishWords(page)).toEqual([]);
});

test('a German device shows Settings and About in German', async ({
  app,
  page,
}) => {
  await app.pressButton('Einstellungen');
  await app.pressButton(de.about.title);

  await expect(app.getText(de.about.scope.text)).toBeVisible();
  expect(await findEnglishWords(page)).toEqual([]);
});
