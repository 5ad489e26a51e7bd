import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HeaderBar} from 'components/HeaderBar';
import {IconNote} from 'components/IconNote';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {SecondaryButton} from 'components/SecondaryButton';
import {StatusIcon} from 'components/StatusIcon';
import {Text} from 'components/Text';
import type {AnalysisFailure, PendingAnalysis} from 'features/history';

import {ClipPreview} from './ClipPreview';
import {FailureActions} from './FailureActions';
import {FAILURE_PRESENTATIONS} from './failurePresentations';
import {styles} from './styles';
import {useFailureViewModel} from './useFailureViewModel';

interface Props {
  analysis: PendingAnalysis;
  failure: AnalysisFailure;
}

export function FailureScreen({analysis, failure}: Props): ReactElement {
  const {t} = useTranslation();
  const viewModel = useFailureViewModel(analysis, failure);
  const {alternativeStrokeIds, hasQuotaNote, retryClip} = viewModel;

  return (
    <Screen
      header={<HeaderBar title={t(`strokes.name.${analysis.strokeId}`)} />}
      footer={<FailureActions viewModel={viewModel} failure={failure} />}>
      <Panel isPadded={false} style={styles.card}>
        <ClipPreview analysis={analysis} />
        <View style={styles.iconRing}>
          <StatusIcon icon={FAILURE_PRESENTATIONS[failure].icon} />
        </View>
        <View style={styles.body}>
          <View role="alert" style={styles.explanation}>
            <Text role="heading" variant="messageTitle" align="center">
              {t(`analysing.failure.${failure}.title`)}
            </Text>
            <Text variant="bodyLarge" color="contentSecondary" align="center">
              {t(`analysing.failure.${failure}.message`)}
            </Text>
          </View>
          {alternativeStrokeIds.length > 0 && (
            <View style={styles.strokeOptions}>
              {alternativeStrokeIds.map(strokeId => (
                <SecondaryButton
                  key={strokeId}
                  isCompact
                  label={t(`strokes.name.${strokeId}`)}
                  onPress={() => retryClip({strokeId})}
                  style={styles.strokeOption}
                />
              ))}
            </View>
          )}
          {hasQuotaNote && (
            <IconNote
              icon="check-circle-outline"
              label={t('analysing.quotaUnused')}
            />
          )}
        </View>
      </Panel>
    </Screen>
  );
}
