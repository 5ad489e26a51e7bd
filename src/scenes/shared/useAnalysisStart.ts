import {CommonActions} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from 'components/Snackbar';
import {
  MAX_CLIP_MEGABYTES,
  useAppDispatch,
  type StartFailure,
  type StartThunk,
} from 'data';
import {useSceneNavigation} from 'scenes/routes';

interface AnalysisStart {
  /** Dispatches `thunk` and opens Analysing. The default `onFailure` tells the player the cause. */
  startAnalysis(
    thunk: StartThunk,
    onFailure?: (failure: StartFailure) => void,
  ): Promise<void>;
  isStarting: boolean;
}

export function useAnalysisStart(): AnalysisStart {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useSceneNavigation();
  const showSnackbar = useSnackbar();
  const [isStarting, setIsStarting] = useState(false);

  /** Removes Camera from the stack, so that going back does not restart the camera. */
  function openAnalysing(analysisId: string): void {
    navigation.dispatch(state => {
      const routes = [
        ...state.routes.filter(({name}) => name !== 'Camera'),
        {name: 'Analysing', params: {analysisId}},
      ];
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    });
  }

  function reportFailure(failure: StartFailure): void {
    switch (failure) {
      case 'quota_exhausted':
        return navigation.navigate('Paywall');
      case 'storage_full':
        return showSnackbar(t('common.storageFull'));
      case 'too_large':
        return showSnackbar(
          t('errors.clipTooLarge', {megabytes: MAX_CLIP_MEGABYTES}),
        );
      case 'failed':
        return showSnackbar(t('errors.clipNotOpened'));
    }
  }

  async function startAnalysis(
    thunk: StartThunk,
    onFailure = reportFailure,
  ): Promise<void> {
    setIsStarting(true);
    const result = await dispatch(thunk);
    setIsStarting(false);
    if (result.status === 'started') {
      openAnalysing(result.analysisId);
    } else {
      onFailure(result.status);
    }
  }

  return {startAnalysis, isStarting};
}
