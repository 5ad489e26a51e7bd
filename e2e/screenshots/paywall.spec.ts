import {defineScreenshots} from './defineScreenshots';

defineScreenshots('paywall', '/?freeUsed=2', async (app, saveScreenshot) => {
  await app.openRecordingGuide('forehand');
  await app.getButton(app.t('paywall.startTrial')).waitFor();
  await saveScreenshot('paywall');
  await app.page.getByRole('radio').last().click();
  await saveScreenshot('paywall-monthly');
});

defineScreenshots(
  'paywall offline',
  '/?freeUsed=2&billing=offline',
  async (app, saveScreenshot) => {
    await app.openRecordingGuide('forehand');
    await app.getText(app.t('paywall.notice.offline.title')).waitFor();
    await saveScreenshot('paywall-offline');
  },
);

for (const outcome of ['refused', 'cancelled', 'pending'] as const) {
  defineScreenshots(
    `paywall ${outcome}`,
    `/?freeUsed=2&billing=${outcome}`,
    async (app, saveScreenshot) => {
      await app.openRecordingGuide('forehand');
      await app.pressButton(app.t('paywall.startTrial'));
      await app.getText(app.t(`paywall.notice.${outcome}.title`)).waitFor();
      await saveScreenshot(`paywall-${outcome}`);
    },
  );
}

defineScreenshots(
  'legacy buyer',
  '/?history=sample&billing=legacy',
  async (app, saveScreenshot) => {
    await app
      .getText(app.t('paywall.badge.freeLeft', {remaining: 2}))
      .waitFor({state: 'hidden'});
    await saveScreenshot('home-legacy');
  },
);
