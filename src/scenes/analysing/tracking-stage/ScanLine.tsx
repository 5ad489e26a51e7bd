import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {createFadeStops, GradientFill} from 'components/GradientFill';
import {colors, layout} from 'theme';

import {styles} from './styles';

const SCAN_TIMING = {duration: 1600, easing: Easing.inOut(Easing.sin)};
const GLOW_STOPS = createFadeStops(colors.contentPrimary);

export function ScanLine(): ReactElement {
  const fraction = useSharedValue(0);
  useEffect(() => {
    fraction.set(withRepeat(withTiming(1, SCAN_TIMING), -1));
  }, [fraction]);

  const scanStyle = useAnimatedStyle(() => ({
    opacity: interpolate(fraction.get(), [0, 0.15, 0.9, 1], [0, 1, 1, 0]),
    transform: [{translateY: `${100 * fraction.get()}%`}],
  }));
  return (
    <Animated.View style={[layout.overlay, styles.unscannedArea, scanStyle]}>
      <View style={styles.glow}>
        <GradientFill direction="up" stops={GLOW_STOPS} />
      </View>
    </Animated.View>
  );
}
