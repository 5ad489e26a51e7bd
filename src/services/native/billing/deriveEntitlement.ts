import type {StoreAppPurchase, StorePurchase} from 'palascope-native';

import {
  BILLING_PERIOD_MS,
  createFreeEntitlement,
  createLegacyEntitlement,
  createSubscriptionEntitlement,
  LEGACY_PRODUCT_ID,
  PRODUCT_IDS,
} from 'features/subscription';
import {PLAN_IDS, type Entitlement, type PlanId} from 'services/billing';

/** A `CFBundleVersion`: integers separated by periods. */
const BUILD_NUMBER_PATTERN = /^\d+(\.\d+)*$/;

interface Subscription {
  planId: PlanId;
  expiresAtMs: number;
}

function isPaid({state, revokedAtMs}: StorePurchase): boolean {
  return state === 'purchased' && revokedAtMs === undefined;
}

function computeExpiryMs(
  purchase: StorePurchase,
  planId: PlanId,
  nowMs: number,
): number {
  // Google Play reports no expiry. The paid time ends within one billing period.
  const {
    expiresAtMs = nowMs + BILLING_PERIOD_MS[planId],
    graceExpiresAtMs = 0,
  } = purchase;
  return Math.max(expiresAtMs, graceExpiresAtMs);
}

/** Returns the unexpired subscription that lasts longest. */
function findActiveSubscription(
  purchases: StorePurchase[],
  nowMs: number,
): Subscription | undefined {
  const subscriptions = PLAN_IDS.flatMap(planId =>
    purchases
      .filter(({productId}) => productId === PRODUCT_IDS[planId])
      .map(purchase => ({
        planId,
        expiresAtMs: computeExpiryMs(purchase, planId, nowMs),
      })),
  );
  return subscriptions
    .sort((first, second) => second.expiresAtMs - first.expiresAtMs)
    .find(({expiresAtMs}) => expiresAtMs > nowMs);
}

export function deriveEntitlement(
  purchases: StorePurchase[],
  nowMs: number,
): Entitlement {
  const paidPurchases = purchases.filter(isPaid);
  if (paidPurchases.some(({productId}) => productId === LEGACY_PRODUCT_ID)) {
    return createLegacyEntitlement(nowMs);
  }
  const subscription = findActiveSubscription(paidPurchases, nowMs);
  if (!subscription) {
    return createFreeEntitlement(nowMs);
  }
  const {planId, expiresAtMs} = subscription;
  return createSubscriptionEntitlement(planId, expiresAtMs, nowMs);
}

/** Legacy access is permanent, so anything doubtful counts as not legacy. */
export function isLegacyAppPurchase(
  appPurchase: StoreAppPurchase,
  firstFreeBuildNumber: number,
): boolean {
  const {isVerified, isProduction, originalAppVersion} = appPurchase;
  return (
    isVerified &&
    isProduction &&
    BUILD_NUMBER_PATTERN.test(originalAppVersion) &&
    Number.parseInt(originalAppVersion, 10) < firstFreeBuildNumber
  );
}
