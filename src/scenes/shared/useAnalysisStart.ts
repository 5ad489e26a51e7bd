import {CommonActions} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from 'components/Snackbar';
import {
  MAX_CLIP_MEGABYTES,
  useAppDispatch,
  type AppThunk,
  type StartResult,
} from 'data';
import {useSceneNavigation} from 'scenes/routes';

interface AnalysisStart {
  /** Dispatches `thunk`, then opens Analysing or reports why the analysis did not start. */
  startAnalysis(thunk: AppThunk<Promise<StartResult>>): Promise<void>;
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

  function handleResult(result: StartResult): void {
    switch (result.status) {
      case 'started':
        return openAnalysing(result.analysisId);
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
    thunk: AppThunk<Promise<StartResult>>,
  ): Promise<void> {
    setIsStarting(true);
    const result = await dispatch(thunk);
    setIsStarting(false);
    handleResult(result);
  }

  return {startAnalysis, isStarting};
}
