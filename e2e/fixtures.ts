import {
  test as baseTest,
  expect,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import {PreviewApp} from './support/PreviewApp';
import {WEAK_FOREHAND} from './support/sampleClips';

export {expect};

interface TestFixtures {
  app: PreviewApp;
  consoleErrors: string[];
}

interface WorkerFixtures {
  /** One real analysis of `WEAK_FOREHAND`, shared by the tests that start from it. */
  weakForehand: {
    score: number;
    storageState: BrowserContextOptions['storageState'];
  };
}

function collectConsoleErrors(page: Page): string[] {
  const consoleErrors: string[] = [];
  page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });
  page.on('pageerror', error => consoleErrors.push(String(error)));
  return consoleErrors;
}

/** Playwright's `test`, which also fails on a console error or an uncaught exception. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  app: ({page, locale}, provideFixture) =>
    provideFixture(new PreviewApp(page, locale === 'de-DE' ? 'de' : 'en')),

  consoleErrors: [
    async ({page}, provideFixture) => {
      const consoleErrors = collectConsoleErrors(page);
      await provideFixture(consoleErrors);
      expect(consoleErrors, 'console errors').toEqual([]);
    },
    {auto: true},
  ],

  weakForehand: [
    async ({browser}, provideFixture, {project}) => {
      const {baseURL, viewport, locale} = project.use;
      const context = await browser.newContext({
        baseURL,
        viewport,
        locale,
        storageState: undefined,
      });
      const app = new PreviewApp(await context.newPage(), 'en');
      const consoleErrors = collectConsoleErrors(app.page);
      await app.page.goto('/?history=empty');
      await app.importForehand(WEAK_FOREHAND);
      const score = await app.waitForScore();
      const storageState = await context.storageState({opfs: true});
      await context.close();
      expect(consoleErrors, 'console errors').toEqual([]);
      await provideFixture({score, storageState});
    },
    {scope: 'worker'},
  ],
});

/** Starts each test of the enclosing group with the `weakForehand` analysis stored. */
export function restoreWeakForehand(): void {
  test.use({
    storageState: ({weakForehand}, provideFixture) =>
      provideFixture(weakForehand.storageState),
  });
}
