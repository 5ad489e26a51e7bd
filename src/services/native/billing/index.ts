import {createStoreBilling, type StoreSheetResult} from 'palascope-native';

import {
  BillingError,
  type BillingService,
  type SheetListener,
} from 'services/billing';

import {selectOffer} from './derivePlan';
import {fetchEntitlement, fetchOffers, fetchPlans} from './storeQueries';

/** Rejects unless the player completes the sheet. */
async function presentSheet(
  openSheet: () => Promise<StoreSheetResult>,
  onSheetChange?: SheetListener,
): Promise<void> {
  onSheetChange?.(true);
  const result = await openSheet()
    .catch((error: unknown) => {
      throw new BillingError('refused', String(error));
    })
    .finally(() => onSheetChange?.(false));
  if (result !== 'completed') {
    throw new BillingError(result, 'the store sheet did not complete');
  }
}

export function createNativeBilling(): BillingService {
  const store = createStoreBilling();
  const listeners = new Set<() => void>();
  store.setPurchaseListener(() => listeners.forEach(listener => listener()));

  return {
    getPlans: () => fetchPlans(store),
    async purchase(planId, onSheetChange) {
      // Offer tokens go stale, so the offers are fetched again.
      const offer = selectOffer(await fetchOffers(store), planId);
      await presentSheet(() => store.purchaseOffer(offer), onSheetChange);
      return fetchEntitlement(store);
    },
    async restore(onSheetChange) {
      await presentSheet(() => store.syncPurchases(), onSheetChange);
      return fetchEntitlement(store);
    },
    refresh: () => fetchEntitlement(store),
    subscribeToPurchaseUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
