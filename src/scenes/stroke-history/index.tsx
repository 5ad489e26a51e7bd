import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {HeaderBar} from 'components/HeaderBar';
import {IconButton} from 'components/IconButton';
import {PrimaryButton} from 'components/PrimaryButton';
import {Screen} from 'components/Screen';
import type {SceneProps} from 'scenes/routes';
import {DeleteAnalysisDialog} from 'scenes/shared/DeleteAnalysisDialog';

import {EmptyTrend} from './empty-trend';
import {HistoryRow} from './history-row';
import {styles} from './styles';
import {TrendPanel} from './trend-panel';
import {useStrokeHistoryViewModel} from './useStrokeHistoryViewModel';

/** Rows stay mounted over this many screen heights. */
const LIST_WINDOW_SIZE = 5;

export function StrokeHistoryScene({
  route,
}: SceneProps<'StrokeHistory'>): ReactElement {
  const {t} = useTranslation();
  const {strokeId} = route.params;
  const viewModel = useStrokeHistoryViewModel(strokeId);
  const {progress, setDeletionCandidateId, openRecordingGuide} = viewModel;
  const {personalBest, latest, history} = progress;
  const filmLabel = t('picker.filmStroke');

  return (
    <Screen
      isScrollable={false}
      hasEdgeFades
      contentStyle={styles.content}
      header={
        <HeaderBar
          title={t(`strokes.name.${strokeId}`)}
          right={
            latest && (
              <IconButton
                icon="video-plus-outline"
                label={filmLabel}
                isDisabled={viewModel.isCheckingQuota}
                onPress={openRecordingGuide}
              />
            )
          }
        />
      }
      footer={
        !latest && (
          <PrimaryButton
            icon="video"
            label={filmLabel}
            isLoading={viewModel.isCheckingQuota}
            onPress={openRecordingGuide}
          />
        )
      }>
      <FlatList
        data={history}
        keyExtractor={({analysis}) => analysis.id}
        renderItem={({item}) => (
          <HistoryRow
            {...item}
            isOpen={item.analysis.id === viewModel.openRowId}
            onOpenChange={viewModel.setRowOpen}
            onDeleteRequest={setDeletionCandidateId}
          />
        )}
        ListHeaderComponent={
          personalBest && latest ? (
            <TrendPanel
              {...progress}
              personalBest={personalBest}
              latest={latest}
            />
          ) : (
            <EmptyTrend strokeId={strokeId} />
          )
        }
        ListHeaderComponentStyle={[
          styles.listHeader,
          !latest && styles.emptyHeader,
        ]}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={styles.list}
      />
      <DeleteAnalysisDialog
        analysisId={viewModel.deletionCandidateId}
        onClose={() => setDeletionCandidateId(null)}
      />
    </Screen>
  );
}
