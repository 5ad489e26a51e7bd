import {join} from 'node:path';

import type {Page} from '@playwright/test';

import {test} from '../fixtures';
import type {PreviewApp} from '../support/PreviewApp';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
/** Longer than the app's longest entrance animation. */
const SETTLE_DURATION_MS = 1000;
const DEVICES = {
  en: {locale: 'en-GB', viewport: {width: 390, height: 844}},
  de: {locale: 'de-DE', viewport: {width: 360, height: 640}},
};

/** A state that ends by itself needs a short `settleDurationMs`. */
type SaveScreenshot = (
  name: string,
  settleDurationMs?: number,
) => Promise<void>;

async function waitUntilSettled(page: Page, durationMs: number): Promise<void> {
  await page.waitForTimeout(durationMs);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].every(
      video => video.readyState >= video.HAVE_CURRENT_DATA && !video.seeking,
    ),
  );
  await page.waitForTimeout(durationMs);
}

/** Defines one test per device that opens `url` and runs `captureFlow`. */
export function defineScreenshots(
  title: string,
  url: string,
  captureFlow: (
    app: PreviewApp,
    saveScreenshot: SaveScreenshot,
    consoleErrors: string[],
  ) => Promise<void>,
): void {
  for (const [language, device] of Object.entries(DEVICES)) {
    test.describe(language, () => {
      test.use({...device, deviceScaleFactor: 2});

      test(title, async ({app, page, consoleErrors}) => {
        await page.goto(url);
        await page.getByRole('button').first().waitFor();
        const saveScreenshot: SaveScreenshot = async (
          name,
          settleDurationMs = SETTLE_DURATION_MS,
        ) => {
          await waitUntilSettled(page, settleDurationMs);
          await page.screenshot({
            path: join(OUTPUT_DIRECTORY, language, `${name}.png`),
          });
        };
        await captureFlow(app, saveScreenshot, consoleErrors);
      });
    });
  }
}
