import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useAppDispatch} from 'data/redux/hooks';
import {useServices} from 'services/ServicesContext';

import {refreshEntitlement} from './thunks';

/** Refreshes on mount, on return to the foreground and when a purchase changes. */
export function useEntitlementRefresh(): void {
  const dispatch = useAppDispatch();
  const {billing} = useServices();

  useEffect(() => {
    const unsubscribeFromPurchases = billing.subscribeToPurchaseUpdates(() =>
      dispatch(refreshEntitlement()),
    );
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(refreshEntitlement());
      }
    });
    dispatch(refreshEntitlement());

    return () => {
      unsubscribeFromPurchases();
      appStateSubscription.remove();
    };
  }, [billing, dispatch]);
}
