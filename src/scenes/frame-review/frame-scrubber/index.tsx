import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useLayoutSize} from 'components/hooks/useLayoutSize';
import {spreadItems} from 'components/spreadItems';
import type {Measurement, StrokeRating} from 'features/analysis';
import {MINIMUM_TOUCH_SIZE} from 'theme';

import type {Transport} from '../useTransport';
import {MarkerButton} from './MarkerButton';
import {MarkerStems, Ticks} from './ScrubberLines';
import {styles, TRACK_INSET} from './styles';

interface Props {
  rating: StrokeRating;
  transport: Transport;
  faults: Measurement[];
  selectedFault: Measurement | undefined;
  onFaultPress(fault: Measurement): void;
}

export function FrameScrubber({
  rating,
  transport,
  faults,
  selectedFault,
  onFaultPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [{width}, handleLayout] = useLayoutSize();
  const {playback, playheadIndex, lastFrameIndex, seekToFrame} = transport;
  const frameWidth = (width - 2 * TRACK_INSET) / lastFrameIndex;
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{translateX: TRACK_INSET + playheadIndex.get() * frameWidth}],
  }));
  const frameXValues = faults.map(
    ({phase}) => TRACK_INSET + rating.keyFrameIndexes[phase] * frameWidth,
  );
  const markerXValues = spreadItems(
    frameXValues.map(center => ({center, width: MINIMUM_TOUCH_SIZE})),
    width,
  );

  return (
    <View
      onLayout={handleLayout}
      style={[styles.scrubber, faults.length === 0 && styles.withoutMarkers]}>
      <Ticks width={width} />
      <Animated.View style={[styles.playhead, playheadStyle]}>
        <View style={styles.remainingShade} />
      </Animated.View>
      <MarkerStems markerXValues={markerXValues} frameXValues={frameXValues} />
      <Animated.View style={[styles.playhead, playheadStyle]}>
        <View style={styles.thumb} />
      </Animated.View>
      <Slider
        accessibilityLabel={t('review.scrubber')}
        minimumValue={1}
        maximumValue={lastFrameIndex + 1}
        step={1}
        value={playback.frameIndex + 1}
        tapToSeek
        onValueChange={frameNumber => seekToFrame(Math.round(frameNumber) - 1)}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor="transparent"
        style={styles.slider}
      />
      {faults.map((fault, index) => (
        <MarkerButton
          key={fault.id}
          label={t('review.markerLabel', {
            number: index + 1,
            total: faults.length,
            phase: t(`review.phase.${fault.phase}`),
          })}
          centerX={markerXValues[index]}
          isSelected={fault === selectedFault}
          onPress={() => onFaultPress(fault)}
        />
      ))}
    </View>
  );
}
