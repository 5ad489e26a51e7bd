import {useEffect} from 'react';

import {useAppStateListener} from 'data/hooks/useAppStateListener';
import {useAppDispatch} from 'data/redux/hooks';
import {useServices} from 'services/ServicesContext';

import {refreshEntitlement} from './thunks';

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
