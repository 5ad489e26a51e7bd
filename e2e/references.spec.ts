import {STROKE_IDS} from 'features/strokes';

import {expect, test} from './fixtures';

const MIN_REFERENCE_SCORE = 85;

for (const strokeId of STROKE_IDS) {
  test(`the ${strokeId} reference scores high, free and outside the trend`, async ({
    app,
    page,
  }) => {
    await page.goto('/?history=empty');
    await app.pickStroke(strokeId);

    await app.pressButton('Analyse reference');

    const score = await app.waitForScore();
    expect(score).toBeGreaterThanOrEqual(MIN_REFERENCE_SCORE);
    await app.pressButton('Done');
    await expect(app.getText('2 free left')).toBeVisible();
    await app.openHistory(strokeId);
    await expect(app.getHistoryRow(score)).toContainText('Reference');
    await expect(page.getByRole('img', {name: /^Trend/})).toHaveCount(0);
  });
}
