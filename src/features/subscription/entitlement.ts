import {z} from 'zod';

import {PLAN_IDS, type Entitlement, type PlanId} from 'services/billing';

import {OFFLINE_GRACE_MS} from './config';

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  isPro: z.boolean(),
  source: z.enum(['none', 'subscription', 'legacy']),
  plan: z.enum(PLAN_IDS).nullable(),
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime(),
});

export function createFreeEntitlement(checkedAtMs: number): Entitlement {
  return {
    isPro: false,
    source: 'none',
    plan: null,
    expiresAt: null,
    lastCheckedAt: new Date(checkedAtMs).toISOString(),
  };
}

export function createLegacyEntitlement(checkedAtMs: number): Entitlement {
  return {...createFreeEntitlement(checkedAtMs), isPro: true, source: 'legacy'};
}

export function createSubscriptionEntitlement(
  plan: PlanId,
  expiresAtMs: number,
  checkedAtMs: number,
): Entitlement {
  return {
    isPro: true,
    source: 'subscription',
    plan,
    expiresAt: new Date(expiresAtMs).toISOString(),
    lastCheckedAt: new Date(checkedAtMs).toISOString(),
  };
}

export function isProActive(entitlement: Entitlement, nowMs: number): boolean {
  const {isPro, expiresAt} = entitlement;
  const isExpired =
    expiresAt !== null && nowMs > Date.parse(expiresAt) + OFFLINE_GRACE_MS;
  return isPro && !isExpired;
}

/** The store's response replaces the cache, except that legacy access is permanent. */
export function mergeEntitlement(
  cached: Entitlement,
  received: Entitlement,
): Entitlement {
  return cached.source === 'legacy'
    ? {...cached, lastCheckedAt: received.lastCheckedAt}
    : received;
}
