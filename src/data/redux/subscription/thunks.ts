import type {AppThunk} from 'data/redux/types';
import {callWithTimeout} from 'features/subscription';
import {
  BillingError,
  type BillingErrorReason,
  type BillingService,
  type Entitlement,
  type PlanId,
  type SheetListener,
} from 'services/billing';

import {selectIsPro} from './selectors';
import {storeEntitlement} from './slice';

export type BillingOutcome = 'entitled' | 'not_entitled' | BillingErrorReason;

type BillingThunk = AppThunk<Promise<BillingOutcome>>;

type EntitlementRequest = (
  billing: BillingService,
  onSheetChange: SheetListener,
) => Promise<Entitlement>;

/** Stores the response even when it arrives after the timeout. Never rejects. */
function requestEntitlement(
  sendRequest: EntitlementRequest,
  timeoutMs?: number,
): BillingThunk {
  return (dispatch, getState, {billing}) =>
    callWithTimeout<BillingOutcome>(async onSheetChange => {
      const entitlementAtStart = getState().entitlement;
      const received = await sendRequest(billing, onSheetChange);
      // A slow refresh must not revoke a purchase that completed meanwhile.
      const isStale = getState().entitlement !== entitlementAtStart;
      if (received.isPro || !isStale) {
        dispatch(storeEntitlement(received));
      }
      return selectIsPro(getState()) ? 'entitled' : 'not_entitled';
    }, timeoutMs).catch((error: unknown) =>
      error instanceof BillingError ? error.reason : 'refused',
    );
}

export function purchasePlan(planId: PlanId): BillingThunk {
  return requestEntitlement((billing, onSheetChange) =>
    billing.purchase(planId, onSheetChange),
  );
}

export function restoreEntitlement(): BillingThunk {
  return requestEntitlement((billing, onSheetChange) =>
    billing.restore(onSheetChange),
  );
}

export function refreshEntitlement(timeoutMs?: number): BillingThunk {
  return requestEntitlement(billing => billing.refresh(), timeoutMs);
}
