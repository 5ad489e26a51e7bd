import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from 'components/Snackbar';
import {
  retrySave,
  selectHasSaveError,
  useAppDispatch,
  useAppSelector,
} from 'data';

/** Reports a failed write of the settings, the quota or the entitlement. */
export function SaveErrorNotice(): null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const hasSaveError = useAppSelector(selectHasSaveError);

  const reportSaveError = useEffectEvent(() =>
    showSnackbar(t('errors.settingsNotSaved'), {
      label: t('common.retry'),
      onPress: () => dispatch(retrySave()),
    }),
  );

  useEffect(() => {
    if (hasSaveError) {
      reportSaveError();
    }
  }, [hasSaveError]);

  return null;
}
