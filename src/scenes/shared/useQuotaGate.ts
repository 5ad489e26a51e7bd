import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useStore} from 'react-redux';

import {
  refreshEntitlement,
  selectCanAnalyzeOwnClip,
  useAppDispatch,
  type RootState,
} from 'data';
import {QUOTA_CHECK_TIMEOUT_MS} from 'features/subscription';
import {useSceneNavigation} from 'scenes/routes';

interface QuotaGate {
  /**
   * Runs `action` synchronously when an own analysis is allowed. Otherwise it
   * opens the Paywall and runs `action` if the player returns with Pro.
   */
  runWithQuota(action: () => void): Promise<void>;
  isCheckingQuota: boolean;
}

export function useQuotaGate(): QuotaGate {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const navigation = useSceneNavigation();
  const deferredActionRef = useRef<(() => void) | null>(null);
  const [isCheckingQuota, setIsCheckingQuota] = useState(false);

  // Not a subscribed selector: the entitlement can expire without a state change.
  const isAllowed = useCallback(
    () => selectCanAnalyzeOwnClip(store.getState()),
    [store],
  );

  useFocusEffect(
    useCallback(() => {
      const deferredAction = deferredActionRef.current;
      deferredActionRef.current = null;
      if (deferredAction && isAllowed()) {
        deferredAction();
      }
    }, [isAllowed]),
  );

  async function runWithQuota(action: () => void): Promise<void> {
    if (isCheckingQuota) {
      return;
    }
    if (!isAllowed()) {
      // The account may hold a purchase that is not cached yet.
      setIsCheckingQuota(true);
      await dispatch(refreshEntitlement(QUOTA_CHECK_TIMEOUT_MS));
      setIsCheckingQuota(false);
    }
    if (!navigation.isFocused()) {
      return;
    }
    if (isAllowed()) {
      action();
    } else {
      deferredActionRef.current = action;
      navigation.navigate('Paywall');
    }
  }

  return {runWithQuota, isCheckingQuota};
}
