export const PLAN_IDS = ['yearly', 'monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface TrialPeriod {
  unit: 'day' | 'month';
  count: number;
}

export interface Plan {
  /** The price of one billing period, formatted by the store. */
  displayPrice: string;
  /** Null unless this store account would get a free trial. */
  trial: TrialPeriod | null;
}

export type Plans = Record<PlanId, Plan>;

/** Dates are ISO 8601 strings in UTC. */
export interface Entitlement {
  /** True when the store granted Pro at `lastCheckedAt`; `isProActive` applies the expiry. */
  isPro: boolean;
  source: 'none' | 'subscription' | 'legacy';
  plan: PlanId | null;
  expiresAt: string | null;
  lastCheckedAt: string;
}

/** `offline` covers an unreachable store; `pending` awaits approval or payment. */
export type BillingErrorReason =
  'offline' | 'cancelled' | 'refused' | 'pending';

export class BillingError extends Error {
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason, detail: string) {
    super(`Billing failed with reason ${reason}: ${detail}`);
    this.name = 'BillingError';
    this.reason = reason;
  }
}

/** Called when the store's payment or sign-in sheet opens and when it closes. */
export type SheetListener = (isSheetOpen: boolean) => void;

/** A call that fails rejects with a `BillingError`. */
export interface BillingService {
  getPlans(): Promise<Plans>;
  purchase(planId: PlanId, onSheetChange?: SheetListener): Promise<Entitlement>;
  /** May ask the player to sign in, so it must follow a tap. */
  restore(onSheetChange?: SheetListener): Promise<Entitlement>;
  /** Finds subscriptions and legacy purchases without any prompt. */
  refresh(): Promise<Entitlement>;
  /**
   * Reports purchases that change outside a `purchase` call, such as an
   * approval, a renewal or a refund. Returns the unsubscribe function.
   */
  subscribeToPurchaseUpdates(listener: () => void): () => void;
}
