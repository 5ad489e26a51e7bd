import {expect, test} from './fixtures';

const EXHAUSTED_QUOTA_URL = '/?history=empty&freeUsed=2';

test('opens the Paywall on Film after two own analyses', async ({
  app,
  page,
}) => {
  await page.goto(EXHAUSTED_QUOTA_URL);
  await app.pickStroke('forehand');

  await app.pressButton('Film my stroke');

  await expect(app.getText('Unlimited analyses')).toBeVisible();
});

test('continues to the recording guide after a purchase', async ({
  app,
  page,
}) => {
  await page.goto(EXHAUSTED_QUOTA_URL);
  await app.pickStroke('forehand');
  await app.pressButton('Film my stroke');

  await app.pressButton('Start free trial');

  await expect(app.getButton('Record')).toBeVisible();
});

test('keeps Pro after a relaunch without a connection', async ({app, page}) => {
  await page.goto(EXHAUSTED_QUOTA_URL);
  await app.pressButton('0 free left');
  await app.pressButton('Start free trial');
  await expect(app.getText('Pro')).toBeVisible();

  await page.goto('/?billing=offline');

  await expect(app.getText('Pro')).toBeVisible();
});

test('disables the Paywall while offline', async ({app, page}) => {
  await page.goto(`${EXHAUSTED_QUOTA_URL}&billing=offline`);

  await app.pressButton('0 free left');

  await expect(app.getText('Connect to buy or restore')).toBeVisible();
  await expect(app.getButton('Subscribe')).toBeDisabled();
  await expect(app.getButton('Restore')).toBeDisabled();
});

test('shows a legacy buyer no badge and no Paywall', async ({app, page}) => {
  await page.goto(`${EXHAUSTED_QUOTA_URL}&billing=legacy`);
  await expect(app.getButton('New analysis')).toBeVisible();
  await expect(app.getText(/free left|^Pro$/)).toBeHidden();

  await app.openRecordingGuide('forehand');

  await expect(app.getButton('Record')).toBeVisible();
});
