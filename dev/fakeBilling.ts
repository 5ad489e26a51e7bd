import {
  BILLING_PERIOD_MS,
  createFreeEntitlement,
  createLegacyEntitlement,
  createSubscriptionEntitlement,
} from 'features/subscription';
import {
  BillingError,
  type BillingErrorReason,
  type BillingService,
  type Entitlement,
  type PlanId,
} from 'services/billing';

export interface FakeBillingOptions {
  /**
   * `offline` fails every call and `timeout` never settles one. The other
   * failures apply to `purchase` only.
   */
  outcome: 'success' | 'timeout' | BillingErrorReason;
  /** What the store account has bought. */
  ownedProduct: PlanId | 'legacy' | null;
  isTrialEligible: boolean;
  delayMs: number;
}

export interface FakeBilling extends BillingService {
  setOptions(options: Partial<FakeBillingOptions>): void;
  /** Changes `ownedProduct` and notifies the app, like an approval or a refund. */
  emitPurchaseUpdate(ownedProduct: FakeBillingOptions['ownedProduct']): void;
}

const DEFAULT_OPTIONS: FakeBillingOptions = {
  outcome: 'success',
  ownedProduct: null,
  isTrialEligible: true,
  delayMs: 1200,
};

function createEntitlement({ownedProduct}: FakeBillingOptions): Entitlement {
  const nowMs = Date.now();
  if (ownedProduct === null) {
    return createFreeEntitlement(nowMs);
  }
  if (ownedProduct === 'legacy') {
    return createLegacyEntitlement(nowMs);
  }
  const expiresAtMs = nowMs + BILLING_PERIOD_MS[ownedProduct];
  return createSubscriptionEntitlement(ownedProduct, expiresAtMs, nowMs);
}

async function simulateRequest(options: FakeBillingOptions): Promise<void> {
  if (options.delayMs > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, options.delayMs));
  }
  if (options.outcome === 'timeout') {
    await new Promise<never>(() => {});
  }
  if (options.outcome === 'offline') {
    throw new BillingError('offline', 'configured outcome');
  }
}

export function createFakeBilling(
  initialOptions: Partial<FakeBillingOptions> = {},
): FakeBilling {
  const options = {...DEFAULT_OPTIONS, ...initialOptions};
  const listeners = new Set<() => void>();

  async function fetchEntitlement(): Promise<Entitlement> {
    await simulateRequest(options);
    return createEntitlement(options);
  }

  return {
    async getPlans() {
      await simulateRequest(options);
      return {
        yearly: {
          displayPrice: '€39.99',
          trial: options.isTrialEligible ? {unit: 'day', count: 7} : null,
        },
        monthly: {displayPrice: '€7.99', trial: null},
      };
    },
    async purchase(planId) {
      await simulateRequest(options);
      if (options.outcome !== 'success' && options.outcome !== 'timeout') {
        throw new BillingError(options.outcome, 'configured outcome');
      }
      options.ownedProduct = planId;
      return createEntitlement(options);
    },
    restore: fetchEntitlement,
    refresh: fetchEntitlement,
    subscribeToPurchaseUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOptions(changedOptions) {
      Object.assign(options, changedOptions);
    },
    emitPurchaseUpdate(ownedProduct) {
      options.ownedProduct = ownedProduct;
      listeners.forEach(listener => listener());
    },
  };
}
