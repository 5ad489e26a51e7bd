import {defineScreenshots} from './defineScreenshots';

defineScreenshots(
  'settings',
  '/?history=empty',
  async (app, saveScreenshot) => {
    await app.pressButton(app.t('settings.title'));
    await saveScreenshot('settings');
    await app.pressButton(app.t('settings.deleteAll.title'));
    await saveScreenshot('settings-delete-dialog');
    await app.page
      .getByRole('alertdialog')
      .getByText(app.t('common.cancel'))
      .click();
    await app.pressButton(app.t('about.title'));
    await saveScreenshot('about');
    for (const legalPage of ['terms', 'privacy'] as const) {
      await app.pressButton(app.t(`legal.${legalPage}.title`));
      await saveScreenshot(legalPage);
      await app.pressButton(app.t('common.back'));
    }
  },
);
