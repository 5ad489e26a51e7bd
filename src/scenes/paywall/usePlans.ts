import {useEffect, useState} from 'react';

import {refreshEntitlement, useAppDispatch} from 'data';
import {callWithTimeout} from 'features/subscription';
import type {Plans} from 'services/billing';
import {useServices} from 'services/ServicesContext';

/** `offline`: the phone has no connection. `unreachable`: the store failed or timed out. */
type StoreStatus = 'loading' | 'ready' | 'offline' | 'unreachable';

interface PlansState {
  plans: Plans | null;
  storeStatus: StoreStatus;
  /** Setting `loading` loads the plans again. */
  setStoreStatus(status: StoreStatus): void;
}

/** Loads the plans on mount and whenever the connection returns. */
export function usePlans(): PlansState {
  const dispatch = useAppDispatch();
  const {billing, network} = useServices();
  const [plans, setPlans] = useState<Plans | null>(null);
  const [storeStatus, setStoreStatus] = useState<StoreStatus>('loading');

  useEffect(
    () =>
      network.subscribeToConnection(isOnline => {
        if (isOnline) {
          setStoreStatus(status => (status === 'ready' ? status : 'loading'));
        } else {
          setStoreStatus('offline');
        }
      }),
    [network],
  );

  useEffect(() => {
    if (storeStatus !== 'loading') {
      return;
    }
    let isCurrent = true;
    // Finds a purchase that was missed while the store was unreachable.
    dispatch(refreshEntitlement());
    callWithTimeout(() => billing.getPlans())
      .catch(() => null)
      .then(loadedPlans => {
        if (isCurrent) {
          setPlans(loadedPlans);
          setStoreStatus(loadedPlans ? 'ready' : 'unreachable');
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [billing, dispatch, storeStatus]);

  return {plans, storeStatus, setStoreStatus};
}
