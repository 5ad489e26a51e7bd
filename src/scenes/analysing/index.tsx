import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {HeaderBar} from 'components/HeaderBar';
import {Screen} from 'components/Screen';
import {SecondaryButton} from 'components/SecondaryButton';
import type {SceneProps} from 'scenes/routes';

import {FailureScreen} from './failure';
import {ProgressPanel} from './progress-panel';
import {TrackingStage} from './tracking-stage';
import {useAnalysingViewModel} from './useAnalysingViewModel';

export function AnalysingScene({
  route,
}: SceneProps<'Analysing'>): ReactElement | null {
  const {t} = useTranslation();
  const {analysis, cancelAnalysis} = useAnalysingViewModel(
    route.params.analysisId,
  );

  if (!analysis) {
    return null;
  }
  if (analysis.failure) {
    return <FailureScreen analysis={analysis} failure={analysis.failure} />;
  }
  return (
    <Screen
      header={<HeaderBar title={t('analysing.title')} left={null} />}
      footer={
        <SecondaryButton label={t('common.cancel')} onPress={cancelAnalysis} />
      }>
      <TrackingStage analysis={analysis} />
      <ProgressPanel />
    </Screen>
  );
}
