import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

import {defineConfig} from '@playwright/test';

const MINUTE_MS = 60_000;
/** Differs from the default of `npm run dev`, so that both can run at once. */
const DEFAULT_PORT = '8090';

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .map(directory => join(directory, 'chromium'))
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return executablePath;
}

const port = process.env.PORT ?? DEFAULT_PORT;
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  // An analysis keeps two cores busy.
  workers: 1,
  timeout: 10 * MINUTE_MS,
  expect: {timeout: MINUTE_MS / 2},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: MINUTE_MS,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    permissions: ['camera'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-gpu', '--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: 'e2e/*.spec.ts'},
    {name: 'benchmarks', testDir: 'e2e/benchmarks'},
    {name: 'screenshots', testDir: 'e2e/screenshots'},
  ],
  webServer: {
    command: 'npm run dev',
    env: {PORT: port},
    url: `${baseURL}/dev/index.bundle?platform=web`,
    reuseExistingServer: 'PORT' in process.env,
    timeout: 15 * MINUTE_MS,
  },
});
