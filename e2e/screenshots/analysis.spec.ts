import {ANALYSIS_FAILURES} from 'features/history';

import {BETTER_FOREHAND, WEAK_FOREHAND} from '../support/sampleClips';
import {defineScreenshots} from './defineScreenshots';

defineScreenshots(
  'own analyses',
  '/?history=empty',
  async (app, saveScreenshot) => {
    await app.importForehand(WEAK_FOREHAND);
    await app.waitForTracking();
    await saveScreenshot('analysing', 100);
    await app.waitForScore();
    await saveScreenshot('result-first');
    await app.pressButton(app.t('result.reviewFrames'));
    await saveScreenshot('frame-review');
    await app.page.getByRole('switch').click();
    await saveScreenshot('frame-review-split');
    await app.pressButton(app.t('common.back'));
    await app.pressButton(app.t('common.done'));
    await app.importForehand(BETTER_FOREHAND);
    await app.waitForScore();
    await saveScreenshot('result-new-best');
  },
);

defineScreenshots(
  'reference analysis',
  '/?history=empty',
  async (app, saveScreenshot) => {
    await app.pickStroke('bandeja');
    await app.pressButton(app.t('picker.analyseReference'));
    await app.waitForScore();
    await saveScreenshot('result-reference');
    await app.pressButton(app.t('result.reviewFrames'));
    await saveScreenshot('frame-review-no-marks');
    await app.pressButton(app.t('common.back'));
    await app.pressButton(app.t('common.done'));
    await app.openHistory('bandeja');
    await saveScreenshot('history-reference');
  },
);

for (const failure of ANALYSIS_FAILURES) {
  defineScreenshots(
    `failure ${failure}`,
    `/?failure=${failure}`,
    async (app, saveScreenshot) => {
      await app.waitForFailure();
      await saveScreenshot(`failure-${failure}`);
    },
  );
}
