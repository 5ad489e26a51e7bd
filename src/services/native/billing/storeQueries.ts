import type {StoreBilling, StoreOffer, StorePurchase} from 'palascope-native';

import {
  createLegacyEntitlement,
  FIRST_FREE_IOS_BUILD_NUMBER,
  PRODUCT_IDS,
} from 'features/subscription';
import type {Entitlement, Plans} from 'services/billing';

import {deriveEntitlement, isLegacyAppPurchase} from './deriveEntitlement';
import {derivePlan, selectOffer} from './derivePlan';
import {
  appPurchaseSchema,
  offersSchema,
  parseResponse,
  purchasesSchema,
} from './storeSchemas';

export function fetchOffers(store: StoreBilling): Promise<StoreOffer[]> {
  return parseResponse(
    store.getOffers(Object.values(PRODUCT_IDS)),
    offersSchema,
  );
}

export async function fetchPlans(store: StoreBilling): Promise<Plans> {
  const offers = await fetchOffers(store);
  return {
    yearly: derivePlan(selectOffer(offers, 'yearly')),
    monthly: derivePlan(selectOffer(offers, 'monthly')),
  };
}

/** Google Play refunds a purchase that is not acknowledged within 3 days. */
function acknowledgePurchases(
  store: StoreBilling,
  purchases: StorePurchase[],
): void {
  for (const {productId, state, unacknowledgedToken} of purchases) {
    if (state === 'purchased' && unacknowledgedToken) {
      // A failure must not withhold Pro; the next refresh retries.
      store
        .acknowledgePurchase(unacknowledgedToken)
        .catch((error: unknown) =>
          console.warn(
            `acknowledgePurchase failed for productId ${productId}`,
            error,
          ),
        );
    }
  }
}

export async function fetchEntitlement(
  store: StoreBilling,
): Promise<Entitlement> {
  const purchases = await parseResponse(store.getPurchases(), purchasesSchema);
  acknowledgePurchases(store, purchases);
  const entitlement = deriveEntitlement(purchases, Date.now());
  if (entitlement.isPro) {
    return entitlement;
  }

  const appPurchase = await parseResponse(
    store.getAppPurchase(),
    appPurchaseSchema,
  );
  if (
    appPurchase &&
    isLegacyAppPurchase(appPurchase, FIRST_FREE_IOS_BUILD_NUMBER)
  ) {
    return createLegacyEntitlement(Date.now());
  }

  // Offline, the store's cache may lack a renewal. Report the absence of Pro
  // only when a query that needs the network succeeds.
  await fetchPlans(store);
  return entitlement;
}
