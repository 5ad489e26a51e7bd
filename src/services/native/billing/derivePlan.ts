import type {StoreOffer} from 'palascope-native';

import {PRODUCT_IDS} from 'features/subscription';
import {
  BillingError,
  type Plan,
  type PlanId,
  type TrialPeriod,
} from 'services/billing';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** Parses an ISO 8601 period. Google Play may combine units, as in `P4W2D`. */
function parseTrialPeriod(period: string): TrialPeriod {
  const readCount = (designator: string): number =>
    Number(period.match(`(\\d+)${designator}`)?.[1] ?? 0);
  const monthCount = readCount('Y') * MONTHS_PER_YEAR + readCount('M');
  const dayCount = readCount('W') * DAYS_PER_WEEK + readCount('D');
  return monthCount > 0
    ? {unit: 'month', count: monthCount}
    : {unit: 'day', count: dayCount};
}

export function derivePlan(offer: StoreOffer): Plan {
  const {displayPrice, trialPeriod, isTrialEligible} = offer;
  return {
    displayPrice,
    trial:
      trialPeriod && isTrialEligible ? parseTrialPeriod(trialPeriod) : null,
  };
}

/** Returns the offer to show and to buy: the free trial, if the account can have one. */
export function selectOffer(offers: StoreOffer[], planId: PlanId): StoreOffer {
  const productId = PRODUCT_IDS[planId];
  const planOffers = offers.filter(offer => offer.productId === productId);
  if (planOffers.length === 0) {
    // Both stores may return an empty list instead of a network error.
    throw new BillingError('offline', `no offer for productId ${productId}`);
  }
  return planOffers.find(offer => derivePlan(offer).trial) ?? planOffers[0];
}
