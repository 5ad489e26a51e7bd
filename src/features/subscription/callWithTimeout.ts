import {BillingError, type SheetListener} from 'services/billing';

import {STORE_TIMEOUT_MS} from './config';

/**
 * Rejects with reason `offline` when `callStore` takes longer than `timeoutMs`.
 * The timer stops while the store's sheet is open and restarts when it closes.
 * A timeout does not cancel `callStore`.
 */
export function callWithTimeout<Result>(
  callStore: (onSheetChange: SheetListener) => Promise<Result>,
  timeoutMs: number = STORE_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsOffline = (): void =>
      reject(new BillingError('offline', `no response in ${timeoutMs} ms`));
    let timer = setTimeout(rejectAsOffline, timeoutMs);

    function updateTimer(isSheetOpen: boolean): void {
      clearTimeout(timer);
      if (!isSheetOpen) {
        timer = setTimeout(rejectAsOffline, timeoutMs);
      }
    }

    callStore(updateTimer)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
