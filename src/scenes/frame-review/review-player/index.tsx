import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {REFERENCES} from 'assets/references';
import {SwingVideo} from 'components/SwingVideo';
import {VideoLabel} from 'components/VideoLabel';
import type {Measurement, StrokeRating} from 'features/analysis';
import {
  computeCropBounds,
  createFixedFraming,
  createSplitFraming,
  type Framing,
} from 'features/framing';
import type {ClipSource} from 'scenes/shared/useClipSource';
import {layout} from 'theme';

import type {Transport} from '../useTransport';
import {PaneCaptions} from './PaneCaptions';
import {ReferencePane} from './ReferencePane';
import {styles} from './styles';

interface Props {
  rating: StrokeRating;
  clip: ClipSource;
  transport: Transport;
  measurement: Measurement | undefined;
  isOwnClip: boolean;
  isSplit: boolean;
}

export function ReviewPlayer({
  rating,
  clip,
  transport,
  measurement,
  isOwnClip,
  isSplit,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {playback, isPlaying} = transport;
  const framing = useMemo(
    () => createFraming(rating, isSplit),
    [rating, isSplit],
  );
  const frameCounter = t('review.frameCounter', {
    number: playback.frameIndex + 1,
    total: rating.frames.length,
  });

  return (
    <View style={styles.panes}>
      <View style={layout.fill}>
        <SwingVideo
          videoUri={clip.videoUri}
          track={rating}
          framing={framing}
          playback={playback}
          measurement={measurement}
          hasValueLabel={!isSplit}
          isMirrored={clip.isMirrored}
          onFrame={transport.handleFrame}
          onEnd={transport.restartPlayback}
          onError={clip.handlePlayerError}
          style={[layout.fill, isSplit && styles.splitVideo]}
        />
        {isSplit && (
          <PaneCaptions
            title={t(isOwnClip ? 'review.ownPane' : 'review.analysedPane')}
            measurement={measurement}
          />
        )}
        {!isSplit && !isPlaying && (
          <VideoLabel label={frameCounter} style={styles.frameCounter} />
        )}
        {!isSplit && clip.videoUri === null && (
          <VideoLabel
            icon="video-off-outline"
            label={t('review.clipUnavailable')}
            style={styles.clipNotice}
          />
        )}
      </View>
      {isSplit && (
        <ReferencePane
          comparedRating={rating}
          comparedPlayback={playback}
          criterionId={measurement?.id}
          isMirrored={clip.isMirrored || rating.handedness === 'left'}
        />
      )}
    </View>
  );
}

function createFraming(rating: StrokeRating, isSplit: boolean): Framing {
  const {frames, pictureSize, strokeId} = rating;
  return isSplit
    ? createSplitFraming(rating, REFERENCES[strokeId].loadRating())
    : createFixedFraming(computeCropBounds(frames, pictureSize), pictureSize);
}
