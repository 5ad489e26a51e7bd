import type {StoreOffer} from 'palascope-native';

import {PRODUCT_IDS} from 'features/subscription';

import {derivePlan, selectOffer} from './derivePlan';

function buildOffer(overrides: Partial<StoreOffer> = {}): StoreOffer {
  return {
    productId: PRODUCT_IDS.yearly,
    displayPrice: '39,99 €',
    isTrialEligible: true,
    ...overrides,
  };
}

describe('derivePlan', () => {
  it('has the store price and no trial for an offer without a free phase', () => {
    expect(derivePlan(buildOffer())).toEqual({
      displayPrice: '39,99 €',
      trial: null,
    });
  });

  it.each([
    ['P3D', 3, 'day'],
    ['P1W', 7, 'day'],
    ['P4W2D', 30, 'day'],
    ['P1M', 1, 'month'],
    ['P1Y', 12, 'month'],
  ])('parses the trial period %s as %i × %s', (trialPeriod, count, unit) => {
    expect(derivePlan(buildOffer({trialPeriod})).trial).toEqual({unit, count});
  });

  it('omits the trial when the account is not eligible', () => {
    const offer = buildOffer({trialPeriod: 'P1W', isTrialEligible: false});

    expect(derivePlan(offer).trial).toBeNull();
  });
});

describe('selectOffer', () => {
  it('prefers the trial offer to the base plan', () => {
    const baseOffer = buildOffer();
    const trialOffer = buildOffer({trialPeriod: 'P1W'});

    expect(selectOffer([baseOffer, trialOffer], 'yearly')).toBe(trialOffer);
  });

  it('ignores the trial offer of another plan', () => {
    const yearlyOffer = buildOffer({trialPeriod: 'P1W'});
    const monthlyOffer = buildOffer({productId: PRODUCT_IDS.monthly});

    expect(selectOffer([yearlyOffer, monthlyOffer], 'monthly')).toBe(
      monthlyOffer,
    );
  });

  it('names the product that the store does not list', () => {
    expect(() => selectOffer([buildOffer()], 'monthly')).toThrow(
      `no offer for productId ${PRODUCT_IDS.monthly}`,
    );
  });
});
