import {selectIsLegacyBuyer, type BillingOutcome, type RootState} from 'data';
import type {paywall} from 'i18n/en/paywall';

export type BillingNotice = keyof typeof paywall.notice;

type NoticeByOutcome = Record<BillingOutcome, BillingNotice | null>;

export const PURCHASE_NOTICES: NoticeByOutcome = {
  entitled: null,
  // The payment succeeded, but the store does not list the purchase yet.
  not_entitled: 'pending',
  pending: 'pending',
  offline: 'unreachable',
  cancelled: 'cancelled',
  refused: 'refused',
};

export const RESTORE_NOTICES: NoticeByOutcome = {
  entitled: null,
  not_entitled: 'nothingToRestore',
  pending: 'pending',
  offline: 'unreachable',
  cancelled: 'restoreCancelled',
  refused: 'restoreRefused',
};

export function selectConfirmationKey(
  state: RootState,
): 'paywall.legacyActive' | 'paywall.proActive' {
  return selectIsLegacyBuyer(state)
    ? 'paywall.legacyActive'
    : 'paywall.proActive';
}
