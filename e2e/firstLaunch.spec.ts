import {expect, test} from './fixtures';

test('a fresh install shows the empty Home with two free analyses', async ({
  app,
  page,
}) => {
  await page.goto('/');

  await app.pressButton('Get started');

  await expect(app.getButton('Film your first stroke')).toBeVisible();
  await expect(app.getText('2 free left')).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^(Improved|Focus next)/}),
  ).toHaveCount(0);
});

test('a wide window shows the app at phone size', async ({page}) => {
  await page.setViewportSize({width: 1440, height: 1000});

  await page.goto('/');

  const phone = page.getByTitle('Palascope').contentFrame();
  await expect(phone.getByRole('button', {name: 'Get started'})).toBeVisible();
  expect(await phone.getByRole('main').boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});
