import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from 'components/PrimaryButton';
import {SecondaryButton} from 'components/SecondaryButton';
import type {AnalysisFailure} from 'features/history';

import type {FailureViewModel} from './useFailureViewModel';

interface Props {
  viewModel: FailureViewModel;
  failure: AnalysisFailure;
}

export function FailureActions({viewModel, failure}: Props): ReactElement {
  const {t} = useTranslation();
  const {
    alternativeHandedness: handedness,
    isCheckingQuota,
    retryClip,
  } = viewModel;

  if (!viewModel.canFilmAgain) {
    const needsPro = failure === 'quota_exhausted';
    return (
      <PrimaryButton
        icon={needsPro ? 'lock-open-variant-outline' : 'refresh'}
        label={t(needsPro ? 'analysing.continueWithPro' : 'common.retry')}
        isLoading={isCheckingQuota}
        onPress={retryClip}
      />
    );
  }
  return (
    <>
      <SecondaryButton
        isCompact
        icon="refresh"
        label={t(
          handedness ? `analysing.retryWithArm.${handedness}` : 'common.retry',
        )}
        onPress={() => retryClip(handedness ? {handedness} : {})}
      />
      <PrimaryButton
        icon="video"
        label={t('analysing.filmAgain')}
        isLoading={isCheckingQuota}
        onPress={viewModel.openRecordingGuide}
      />
    </>
  );
}
