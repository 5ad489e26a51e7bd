import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {HeaderBar} from 'components/HeaderBar';
import {Panel} from 'components/Panel';
import {PrimaryButton} from 'components/PrimaryButton';
import {Screen} from 'components/Screen';
import {StatusMessage} from 'components/StatusMessage';
import {selectAnalysis, useAnalysisRating, useAppSelector} from 'data';
import type {Analysis} from 'features/history';
import type {SceneProps} from 'scenes/routes';
import {useClipSource} from 'scenes/shared/useClipSource';

import {ReviewScreen} from './ReviewScreen';
import {styles} from './styles';

export function FrameReviewScene({
  route,
}: SceneProps<'FrameReview'>): ReactElement | undefined {
  const {analysisId, isSplit} = route.params;
  const analysis = useAppSelector(state => selectAnalysis(state, analysisId));
  return analysis && <RatingLoader analysis={analysis} isSplit={isSplit} />;
}

interface Props {
  analysis: Analysis;
  isSplit: boolean;
}

function RatingLoader({analysis, isSplit}: Props): ReactElement {
  const {t} = useTranslation();
  const rating = useAnalysisRating(analysis);
  const clip = useClipSource(analysis);

  if (rating.value && !clip.isLoading) {
    return (
      <ReviewScreen
        rating={rating.value}
        clip={clip}
        isOwnClip={analysis.source === 'own'}
        isSplit={isSplit}
      />
    );
  }
  const hasFailed = rating.status === 'unavailable';
  return (
    <Screen
      header={<HeaderBar title={t('review.title')} />}
      footer={
        hasFailed && (
          <PrimaryButton
            icon="refresh"
            label={t('common.retry')}
            onPress={rating.reload}
          />
        )
      }>
      <Panel aria-busy={!hasFailed} isPadded={false} style={styles.playerPanel}>
        {hasFailed && (
          <StatusMessage
            icon="filmstrip-off"
            title={t('review.framesUnavailable.title')}
            message={t('review.framesUnavailable.message')}
          />
        )}
      </Panel>
    </Screen>
  );
}
