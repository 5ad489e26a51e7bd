import {test as baseTest, expect} from '@playwright/test';

export {expect};

/** Playwright's `test`, which also fails on a console error or an uncaught exception. */
export const test = baseTest.extend<{consoleErrors: string[]}>({
  consoleErrors: [
    async ({page}, runTest) => {
      const consoleErrors: string[] = [];
      page.on('console', message => {
        if (message.type() === 'error') {
          consoleErrors.push(message.text());
        }
      });
      page.on('pageerror', error => consoleErrors.push(String(error)));

      await runTest(consoleErrors);

      expect(consoleErrors, 'console errors').toEqual([]);
    },
    {auto: true},
  ],
});
