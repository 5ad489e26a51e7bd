import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SwingPoster} from 'components/SwingPoster';
import {SwingVideo} from 'components/SwingVideo';
import {VideoLabel} from 'components/VideoLabel';
import {usePosterUri, type Resource} from 'data';
import type {Measurement, StrokeRating} from 'features/analysis';
import {computeCropBounds, createFixedFraming} from 'features/framing';
import type {Analysis} from 'features/history';
import {useClipSource, type ClipSource} from 'scenes/shared/useClipSource';
import {layout} from 'theme';

import {styles} from './styles';

interface Props {
  analysis: Analysis;
  rating: Resource<StrokeRating>;
  measurement: Measurement | undefined;
}

/** Marks `measurement` on its key frame. Without the clip, it shows the poster. */
export function FaultFrame({
  analysis,
  rating,
  measurement,
}: Props): ReactElement {
  const {t} = useTranslation();
  const clip = useClipSource(analysis);
  const posterUri = usePosterUri(analysis).value;

  if (clip.isLoading || rating.status === 'loading') {
    return <View style={styles.frame} />;
  }
  if (clip.videoUri !== null && rating.value && measurement) {
    return (
      <MarkedFrame
        clip={clip}
        rating={rating.value}
        measurement={measurement}
      />
    );
  }
  return (
    <View style={[styles.frame, !posterUri && !rating.value && layout.center]}>
      <SwingPoster
        rating={rating.value}
        posterSource={posterUri ? {uri: posterUri} : null}
        isMirrored={clip.isMirrored}
        style={layout.overlay}
      />
      <VideoLabel
        icon="video-off-outline"
        label={t(
          rating.value
            ? 'review.clipUnavailable'
            : 'review.framesUnavailable.title',
        )}
        style={styles.label}
      />
    </View>
  );
}

interface MarkedFrameProps {
  clip: ClipSource;
  rating: StrokeRating;
  measurement: Measurement;
}

function MarkedFrame({
  clip,
  rating,
  measurement,
}: MarkedFrameProps): ReactElement {
  const {t} = useTranslation();
  const {frames, keyFrameIndexes, pictureSize} = rating;
  const frameIndex = keyFrameIndexes[measurement.phase];
  const playback = useMemo(() => ({frameIndex, rate: 0}), [frameIndex]);
  const bounds = computeCropBounds([frames[frameIndex]], pictureSize);
  const label = t('result.frameLabel', {
    phase: t(`review.phase.${measurement.phase}`),
    metric: t(`feedback.metric.${measurement.metric}`),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <SwingVideo
        videoUri={clip.videoUri}
        track={rating}
        framing={createFixedFraming(bounds, pictureSize)}
        playback={playback}
        measurement={measurement}
        isMirrored={clip.isMirrored}
        onError={clip.handlePlayerError}
        style={layout.overlay}
      />
    </View>
  );
}
