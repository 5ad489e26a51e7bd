import {expect, type Locator, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import type {StrokeId} from 'features/strokes';
import {createI18n} from 'i18n/createI18n';
import type {Language} from 'i18n/languages';

const ANALYSIS_TIMEOUT_MS = 300_000;

/** Operates the app by accessible name, in the app's language. */
export class PreviewApp {
  readonly page: Page;
  readonly t: TFunction;
  readonly scoreGauge: Locator;

  constructor(page: Page, language: Language) {
    this.page = page;
    this.t = createI18n(language).t;
    this.scoreGauge = page.getByRole('img', {
      name: new RegExp(this.t('result.scoreLabel', {score: '\\d+'})),
    });
  }

  /** Covered screens stay in the document, so only visible text is matched. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  /** Also matches a button whose name goes on after a comma. */
  getButton(label: string): Locator {
    const labelPattern = label.replace(/\s/g, '\\s');
    return this.page.getByRole('button', {
      name: new RegExp(`^${labelPattern}(,|$)`),
    });
  }

  async pressButton(label: string): Promise<void> {
    await this.getButton(label).click();
  }

  async selectRadio(name: string): Promise<void> {
    await this.page.getByRole('radio', {name, exact: true}).click();
  }

  /** Starts on Home. */
  async pickStroke(strokeId: StrokeId): Promise<void> {
    await this.pressButton(this.t('home.newAnalysis'));
    await this.selectRadio(this.t(`strokes.name.${strokeId}`));
  }

  /** Starts on Home. */
  async openRecordingGuide(strokeId: StrokeId): Promise<void> {
    await this.pickStroke(strokeId);
    await this.pressButton(this.t('picker.filmStroke'));
  }

  /** Starts on Home. */
  async openCamera(): Promise<void> {
    await this.openRecordingGuide('forehand');
    await this.pressButton(this.t('guide.record'));
  }

  /** Starts on Home, and does not wait for the analysis. */
  async importForehand(clipPath: string): Promise<void> {
    await this.openRecordingGuide('forehand');
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(this.t('guide.import')),
    ]);
    await fileChooser.setFiles(clipPath);
  }

  async waitForTracking(): Promise<void> {
    await expect(this.getText(this.t('analysing.stage.tracking'))).toBeVisible({
      timeout: ANALYSIS_TIMEOUT_MS,
    });
  }

  /** Returns the title of the failure card. */
  async waitForFailure(): Promise<string> {
    const title = this.page.getByRole('alert').getByRole('heading');
    await title.or(this.scoreGauge).waitFor({timeout: ANALYSIS_TIMEOUT_MS});
    return title.innerText();
  }

  /** Returns the score on the Result screen. */
  async waitForScore(): Promise<number> {
    const failureCard = this.page.getByRole('alert');
    await failureCard
      .or(this.scoreGauge)
      .waitFor({timeout: ANALYSIS_TIMEOUT_MS});
    expect(await failureCard.allInnerTexts()).toEqual([]);
    const label = await this.scoreGauge.getAttribute('aria-label');
    return Number(label?.match(/\d+/));
  }

  /** Starts on Home. */
  async openHistory(strokeId: StrokeId): Promise<void> {
    await this.pressButton(this.t(`strokes.name.${strokeId}`));
  }

  getHistoryRow(score: number): Locator {
    return this.getButton(
      this.t('history.rowLabel', {score, day: '.+', time: '.+'}),
    );
  }

  async swipeHistoryRow(score: number): Promise<void> {
    const row = this.getHistoryRow(score);
    await row.hover();
    const {x, y} = await row.evaluate(element => {
      const {left, top, width, height} = element.getBoundingClientRect();
      return {x: left + width / 2, y: top + height / 2};
    });
    const {mouse} = this.page;
    // Sent together, because a delay after `down` would be a long press.
    await Promise.all([mouse.down(), mouse.move(x - 30, y)]);
    await mouse.move(x - 160, y, {steps: 8});
    await mouse.up();
  }

  /** Presses the button that `swipeHistoryRow` reveals. */
  async pressDeleteAction(score: number): Promise<void> {
    await this.pressButton(
      this.t('history.deleteLabel', {score, day: '.+', time: '.+'}),
    );
  }
}
