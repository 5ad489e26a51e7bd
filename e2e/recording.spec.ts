import {expect, test} from './fixtures';

test('a recording stops at its maximum duration and is analysed', async ({
  app,
  page,
}) => {
  await page.goto('/?history=empty');
  await app.openCamera();

  await app.pressButton('Start recording');

  // Chromium's fake webcam shows a test pattern with no person in it.
  expect(await app.waitForFailure()).toBe('We couldn’t find you');
});
