import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HeaderBar} from 'components/HeaderBar';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import type {StrokeRating} from 'features/analysis';
import {PHASES} from 'features/strokes';
import {useSceneNavigation} from 'scenes/routes';
import type {ClipSource} from 'scenes/shared/useClipSource';

import {FrameNote} from './frame-note';
import {FrameScrubber} from './frame-scrubber';
import {PlaybackControls} from './playback-controls';
import {ReviewPlayer} from './review-player';
import {styles} from './styles';
import {useFrameReviewViewModel} from './useFrameReviewViewModel';

interface Props {
  rating: StrokeRating;
  clip: ClipSource;
  isOwnClip: boolean;
  isSplit: boolean;
}

export function ReviewScreen(props: Props): ReactElement {
  const {rating, clip, isSplit} = props;
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const {transport, faults, measurement, selectPhase, selectFault} =
    useFrameReviewViewModel(rating);

  const controls = (
    <View>
      <SegmentedControl
        tone="neutral"
        label={t('review.phaseLabel')}
        options={PHASES.map(value => ({
          value,
          label: t(`review.phase.${value}`),
        }))}
        value={transport.phase}
        onChange={selectPhase}
      />
      <FrameScrubber
        rating={rating}
        transport={transport}
        faults={faults}
        selectedFault={measurement}
        onFaultPress={selectFault}
      />
      <PlaybackControls
        transport={transport}
        canPlay={clip.videoUri !== null}
        isSplit={isSplit}
        onSplitToggle={() => navigation.setParams({isSplit: !isSplit})}
      />
    </View>
  );
  return (
    <Screen header={<HeaderBar title={t('review.title')} />} footer={controls}>
      <Panel isPadded={false} style={styles.playerPanel}>
        <ReviewPlayer
          {...props}
          transport={transport}
          measurement={measurement}
        />
        <FrameNote
          strokeId={rating.strokeId}
          measurement={measurement}
          faults={faults}
        />
      </Panel>
    </Screen>
  );
}
