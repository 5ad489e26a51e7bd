import {defineScreenshots} from './defineScreenshots';

defineScreenshots(
  'long history',
  '/?history=sample&billing=pro',
  async (app, saveScreenshot) => {
    await app.getText(app.t('paywall.badge.pro')).waitFor();
    await saveScreenshot('home');
    await app.openHistory('forehand');
    await saveScreenshot('history');
    await app.swipeHistoryRow(55);
    await saveScreenshot('history-swiped');
    await app.pressDeleteAction(55);
    await saveScreenshot('history-delete-dialog');
  },
);

defineScreenshots(
  'short histories',
  '/?history=sample',
  async (app, saveScreenshot) => {
    await app.openHistory('vibora');
    await saveScreenshot('history-empty');
    await app.pressButton(app.t('common.back'));
    await app.openHistory('backhand');
    await saveScreenshot('history-single');
    await app.pressButton(app.t('common.back'));
    await app.openHistory('bandeja');
    await app.getHistoryRow(71).click();
    await saveScreenshot('result-lower');
  },
);

defineScreenshots(
  'corrupt history',
  '/?history=corrupt',
  async (app, saveScreenshot) => {
    await saveScreenshot('home-missing-files');
    await app.openHistory('forehand');
    await app.getHistoryRow(62).click();
    await saveScreenshot('result-missing-files');
    await app.pressButton(app.t('result.reviewFrames'));
    await saveScreenshot('frame-review-missing-files');
  },
);

defineScreenshots(
  'unreadable storage',
  '/?storage=unreadable',
  (_app, saveScreenshot) => saveScreenshot('storage-unreadable'),
);
