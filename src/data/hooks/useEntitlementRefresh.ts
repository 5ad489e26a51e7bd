import {useEffect, useRef} from 'react';

import {useAppDispatch} from 'data/redux/hooks';
import {refreshEntitlement} from 'data/redux/subscription';
import {useServices} from 'services/ServicesContext';

import {useAppStateListener} from './useAppStateListener';

/** Refreshes on mount, when a purchase changes and on return from the background. */
export function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  const {billing} = useServices();

  useEffect(() => {
    dispatch(refreshEntitlement());
    return billing.subscribeToPurchaseUpdates(() =>
      dispatch(refreshEntitlement()),
    );
  }, [billing, dispatch]);

  // A refresh can raise an iOS sign-in alert, which makes the app `inactive`.
  // Refreshing when that alert closes would raise it again.
  const wasInBackgroundRef = useRef(false);
  useAppStateListener(status => {
    if (status === 'background') {
      wasInBackgroundRef.current = true;
    } else if (status === 'active' && wasInBackgroundRef.current) {
      wasInBackgroundRef.current = false;
      dispatch(refreshEntitlement());
    }
  });
}
