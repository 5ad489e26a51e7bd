import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HeaderBar} from 'components/HeaderBar';
import {IconButton} from 'components/IconButton';
import {Panel} from 'components/Panel';
import {PrimaryButton} from 'components/PrimaryButton';
import {Screen} from 'components/Screen';
import {SecondaryButton} from 'components/SecondaryButton';
import {useAnalysisRating} from 'data';
import {findMeasurement} from 'features/feedback';
import type {HistoryEntry} from 'features/progress';
import type {SceneProps} from 'scenes/routes';
import {DeleteAnalysisDialog} from 'scenes/shared/DeleteAnalysisDialog';

import {FaultFrame} from './fault-frame';
import {ChangeCard, WorksCard} from './feedback-cards';
import {ScoreSummary} from './score-summary';
import {styles} from './styles';
import {useResultViewModel} from './useResultViewModel';

export function ResultScene({
  route,
}: SceneProps<'Result'>): ReactElement | null {
  const {t} = useTranslation();
  const {analysisId} = route.params;
  const viewModel = useResultViewModel(analysisId);
  const {entry, openFrameReview, setIsConfirmingDeletion} = viewModel;
  if (!entry) {
    return null;
  }

  const header = (
    <HeaderBar
      title={t(`strokes.name.${entry.analysis.strokeId}`)}
      right={
        <IconButton
          icon="trash-can-outline"
          iconSize={22}
          color="contentSecondary"
          label={t('result.deleteAnalysis')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }
    />
  );
  const footer = (
    <>
      <View style={styles.reviewButtons}>
        <SecondaryButton
          isCompact
          label={t('result.reviewFrames')}
          onPress={() => openFrameReview(false)}
          style={styles.reviewButton}
        />
        <SecondaryButton
          isCompact
          label={t('result.compare')}
          onPress={() => openFrameReview(true)}
          style={styles.compareButton}
        />
      </View>
      <PrimaryButton label={t('common.done')} onPress={viewModel.openHome} />
    </>
  );
  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <ResultSections entry={entry} isLatest={viewModel.isLatest} />
      <DeleteAnalysisDialog
        analysisId={viewModel.isConfirmingDeletion ? analysisId : null}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}

interface SectionsProps {
  entry: HistoryEntry;
  isLatest: boolean;
}

/** Score and texts come from the record, so they show even without the rating file. */
function ResultSections({entry, isLatest}: SectionsProps): ReactElement {
  const {analysis} = entry;
  const rating = useAnalysisRating(analysis);
  const fixMeasurement = rating.value
    ? findMeasurement(rating.value, analysis.fixCriterionId)
    : undefined;
  return (
    <>
      <Panel isPadded={false} style={styles.hero}>
        <ScoreSummary entry={entry} isLatest={isLatest} />
        <FaultFrame
          analysis={analysis}
          rating={rating}
          measurement={fixMeasurement}
        />
      </Panel>
      <ChangeCard
        analysis={analysis}
        measurement={fixMeasurement}
        isLoading={rating.status === 'loading'}
      />
      <WorksCard analysis={analysis} />
    </>
  );
}
