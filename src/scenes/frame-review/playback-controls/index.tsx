import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {layout} from 'theme';

import type {Transport} from '../useTransport';
import {styles} from './styles';
import {RateToggle, SplitToggle} from './Toggles';

const STEP_BUTTON_PROPS = {
  size: 52,
  iconSize: 30,
  backgroundColor: 'surfaceHigh',
  style: styles.outlined,
} as const;

interface Props {
  transport: Transport;
  canPlay: boolean;
  isSplit: boolean;
  onSplitToggle(): void;
}

export function PlaybackControls({
  transport,
  canPlay,
  isSplit,
  onSplitToggle,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {playback, isPlaying, lastFrameIndex, stepFrame} = transport;
  const pausedIndex = isPlaying ? null : playback.frameIndex;
  return (
    <View style={styles.controls}>
      <RateToggle
        rate={transport.playRate}
        onPress={transport.togglePlayRate}
      />
      <View style={layout.row}>
        <IconButton
          {...STEP_BUTTON_PROPS}
          icon="chevron-left"
          label={t('review.previousFrame')}
          isDisabled={pausedIndex === 0}
          onPress={() => stepFrame(-1)}
        />
        <IconButton
          size={60}
          iconSize={32}
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'review.pause' : 'review.play')}
          color="screenBackground"
          backgroundColor={canPlay ? 'contentPrimary' : 'controlFill'}
          isDisabled={!canPlay}
          onPress={transport.togglePlayback}
        />
        <IconButton
          {...STEP_BUTTON_PROPS}
          icon="chevron-right"
          label={t('review.nextFrame')}
          isDisabled={pausedIndex === lastFrameIndex}
          onPress={() => stepFrame(1)}
        />
      </View>
      <SplitToggle isSplit={isSplit} onPress={onSplitToggle} />
    </View>
  );
}
