import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from 'components/Snackbar';
import {selectIsPro, useAppSelector} from 'data';
import {useSceneNavigation} from 'scenes/routes';
import {selectConfirmationKey} from 'scenes/shared/billingNotices';
import {useServices} from 'services/ServicesContext';

/** Confirms Pro and closes the scene, whether a purchase, a restore or a refresh granted it. */
export function useCloseWhenPro(): void {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const navigation = useSceneNavigation();
  const showSnackbar = useSnackbar();
  const isFocused = useIsFocused();
  const isPro = useAppSelector(selectIsPro);
  const confirmation = t(useAppSelector(selectConfirmationKey));

  useEffect(() => {
    if (isPro && isFocused) {
      haptics.playEffect('success');
      showSnackbar(confirmation);
      navigation.goBack();
    }
  }, [confirmation, haptics, isFocused, isPro, navigation, showSnackbar]);
}
