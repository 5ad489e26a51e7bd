import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {useSnackbar} from 'components/Snackbar';
import {restoreEntitlement, useAppDispatch, type RootState} from 'data';
import {
  RESTORE_NOTICES,
  selectConfirmationKey,
} from 'scenes/shared/billingNotices';

interface PurchaseRestorer {
  /** Reports the outcome in a snackbar. */
  restorePurchases(): Promise<void>;
  isRestoring: boolean;
}

export function useRestorePurchases(): PurchaseRestorer {
  const {t} = useTranslation();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    if (isRestoring) {
      return;
    }
    setIsRestoring(true);
    const notice = RESTORE_NOTICES[await dispatch(restoreEntitlement())];
    setIsRestoring(false);
    if (notice) {
      const title = t(`paywall.notice.${notice}.title`);
      showSnackbar(`${title}. ${t(`paywall.notice.${notice}.detail`)}`);
    } else {
      showSnackbar(t(selectConfirmationKey(store.getState())));
    }
  }

  return {restorePurchases, isRestoring};
}
