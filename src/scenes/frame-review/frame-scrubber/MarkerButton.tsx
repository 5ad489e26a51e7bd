import type {ReactElement} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {Touchable} from 'components/Touchable';
import {layout} from 'theme';

import {FaultIcon} from '../FaultIcon';
import {styles} from './styles';

const ICON_SIZE = 23;
const PULSE_SCALE = 1.35;
const HALF_PULSE_TIMING = {duration: 150};

interface Props {
  label: string;
  centerX: number;
  isSelected: boolean;
  onPress(): void;
}

export function MarkerButton({
  label,
  centerX,
  isSelected,
  onPress,
}: Props): ReactElement {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  function handlePress(): void {
    scale.set(
      withSequence(
        withTiming(PULSE_SCALE, HALF_PULSE_TIMING),
        withTiming(1, HALF_PULSE_TIMING),
      ),
    );
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      onPress={handlePress}
      style={[layout.center, styles.marker, {left: centerX}]}>
      <Animated.View
        style={[
          layout.center,
          styles.halo,
          isSelected && styles.selectedHalo,
          pulseStyle,
        ]}>
        <FaultIcon size={ICON_SIZE} />
      </Animated.View>
    </Touchable>
  );
}
