import {useEffect} from 'react';

import {useAppDispatch} from 'data/redux/hooks';
import {refreshEntitlement} from 'data/redux/subscription';
import {useServices} from 'services/ServicesContext';

import {useAppStateListener} from './useAppStateListener';

/** Refreshes on mount, when a purchase changes and on return to the foreground. */
export function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  const {billing} = useServices();

  useEffect(() => {
    dispatch(refreshEntitlement());
    return billing.subscribeToPurchaseUpdates(() =>
      dispatch(refreshEntitlement()),
    );
  }, [billing, dispatch]);

  useAppStateListener(status => {
    if (status === 'active') {
      dispatch(refreshEntitlement());
    }
  });
}
