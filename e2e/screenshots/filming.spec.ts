import {expect} from '../fixtures';
import {defineScreenshots} from './defineScreenshots';

defineScreenshots('first launch', '/', async (app, saveScreenshot) => {
  await saveScreenshot('onboarding');
  await app.pressButton(app.t('onboarding.start'));
  await saveScreenshot('home-empty');
  await app.pickStroke('bandeja');
  await saveScreenshot('picker');
  await app.pressButton(app.t('picker.filmStroke'));
  await saveScreenshot('guide');
  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('picker.switchArmLabel'));
  await app.selectRadio(app.t('strokes.name.fh_volley'));
  await saveScreenshot('picker-left-handed');
  await app.pressButton(app.t('picker.filmStroke'));
  await saveScreenshot('guide-left-handed');
});

defineScreenshots('camera', '/?history=empty', async (app, saveScreenshot) => {
  await app.openCamera();
  await app.getButton(app.t('camera.recordButton.idle')).click({trial: true});
  await saveScreenshot('camera');
  await app.pressButton(app.t('camera.selfTimer'));
  await app.pressButton(app.t('camera.recordButton.idle'));
  await saveScreenshot('camera-countdown');
  await app
    .getButton(app.t('camera.recordButton.recording'))
    .click({trial: true});
  await saveScreenshot('camera-recording');
  await app.page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await app.getText(app.t('camera.interrupted')).waitFor();
  await saveScreenshot('camera-interrupted');
});

for (const state of ['asking', 'denied', 'unavailable']) {
  defineScreenshots(
    `camera ${state}`,
    `/?history=empty&camera=${state}`,
    async (app, saveScreenshot) => {
      await app.openCamera();
      await saveScreenshot(`camera-${state}`);
    },
  );
}

defineScreenshots(
  'full storage',
  '/?history=empty&storage=full',
  async (app, saveScreenshot) => {
    await app.openCamera();
    await saveScreenshot('camera-storage-full');
    await app.pressButton(app.t('camera.importClip'));
    await saveScreenshot('import-storage-full');
  },
);

defineScreenshots(
  'unsaved recording',
  '/?history=empty&storage=unwritable',
  async (app, saveScreenshot) => {
    await app.openCamera();
    await app.pressButton(app.t('camera.recordButton.idle'));
    await app.getButton(app.t('common.retry')).waitFor();
    await saveScreenshot('camera-unsaved');
  },
);

defineScreenshots(
  'error boundary',
  '/?history=empty&camera=crash',
  async (app, saveScreenshot, consoleErrors) => {
    await app.openCamera();
    await app.getText(app.t('errors.unexpected.title')).waitFor();
    await saveScreenshot('error-boundary');
    expect(consoleErrors.pop()).toContain('camera=crash');
  },
);
