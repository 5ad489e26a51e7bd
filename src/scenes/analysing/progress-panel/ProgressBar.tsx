import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import {GradientFill} from 'components/GradientFill';
import {colors} from 'theme';

import {styles} from './styles';

const FILL_TIMING = {duration: 150};
const FILL_STOPS = [
  {offset: 0.3, color: colors.accentFill},
  {offset: 1, color: colors.accentText},
];

interface Props {
  label: string;
  percent: number;
}

export function ProgressBar({label, percent}: Props): ReactElement {
  const shownPercent = useDerivedValue(() => withTiming(percent, FILL_TIMING));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{translateX: `${shownPercent.get() - 100}%`}],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, styles.track]}>
      <Animated.View style={[styles.bar, fillStyle]}>
        <GradientFill direction="right" stops={FILL_STOPS} />
      </Animated.View>
    </View>
  );
}
