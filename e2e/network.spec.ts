import type {Request} from '@playwright/test';

import {expect, test} from './fixtures';
import {WEAK_FOREHAND} from './support/sampleClips';

/** The preview fetches from its server what a phone has in the app package. */
const APP_FILE_PATTERN =
  /^\/(|dev\/[\w/]+\.bundle\?platform=web|(assets|litert)\/[^?]+)$/;

function isAppFileRequest(request: Request, baseURL?: string): boolean {
  const {protocol, origin, pathname, search} = new URL(request.url());
  const isAppFile =
    origin === baseURL && APP_FILE_PATTERN.test(pathname + search);
  return request.method() === 'GET' && (isAppFile || protocol === 'blob:');
}

test('the analysis flow makes no network request', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requests: Request[] = [];
  const webSocketUrls: string[] = [];
  context.on('request', request => requests.push(request));
  page.on('websocket', webSocket => webSocketUrls.push(webSocket.url()));

  await page.goto('/');
  await app.pressButton('Get started');
  await app.importForehand(WEAK_FOREHAND);
  const score = await app.waitForScore();
  await app.pressButton('Compare with reference');
  await app.pressButton('Next frame');
  await app.pressButton('Back');
  await app.pressButton('Done');
  await app.openHistory('forehand');
  await expect(app.getHistoryRow(score)).toBeVisible();

  const networkRequests = requests.filter(
    request => !isAppFileRequest(request, baseURL),
  );
  expect(networkRequests.map(request => request.url())).toEqual([]);
  expect(webSocketUrls).toEqual([]);
  // Only the inference worker loads WebAssembly, so its requests were recorded too.
  expect(requests.some(request => request.url().endsWith('.wasm'))).toBe(true);
});

test('in airplane mode an own clip gets a Result and a Frame Review', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  await context.route(`${baseURL}/**`, async route => {
    if (isAppFileRequest(route.request(), baseURL)) {
      await route.fulfill({response: await route.fetch()});
    } else {
      await route.abort();
    }
  });
  await context.setOffline(true);
  await page.goto('/');
  await app.pressButton('Get started');

  await app.importForehand(WEAK_FOREHAND);

  const score = await app.waitForScore();
  expect(score).toBeGreaterThanOrEqual(1);
  expect(score).toBeLessThanOrEqual(100);
  await expect(app.getText('Works')).toHaveCount(1);
  await expect(app.getText('Change')).toHaveCount(1);
  await app.pressButton('Review frames');
  await expect(app.getText(/^Frame \d+ \/ \d+$/)).toBeVisible();
  await context.unrouteAll({behavior: 'wait'});
});
