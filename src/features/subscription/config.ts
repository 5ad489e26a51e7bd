import type {PlanId} from 'services/billing';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Subscription product ids, identical in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'palascope.pro.yearly',
  monthly: 'palascope.pro.monthly',
};

/** The Google Play one-time product that buyers of the paid app redeem with a promo code. */
export const LEGACY_PRODUCT_ID = 'palascope.legacy';

/**
 * `CFBundleVersion` of the first free iOS release. An account that first
 * downloaded a lower build gets permanent access, so 1 grants it to nobody.
 */
export const FIRST_FREE_IOS_BUILD_NUMBER = 1;

export const FREE_ANALYSIS_LIMIT = 2;

/** How long a cached subscription stays valid after `expiresAt`. */
export const OFFLINE_GRACE_MS = 3 * DAY_MS;

/** The longest billing period of each plan. */
export const BILLING_PERIOD_MS: Record<PlanId, number> = {
  yearly: 366 * DAY_MS,
  monthly: 31 * DAY_MS,
};

export const STORE_TIMEOUT_MS = 15_000;

/** How long a tap waits for the entitlement check before the Paywall opens. */
export const QUOTA_CHECK_TIMEOUT_MS = 3_000;
