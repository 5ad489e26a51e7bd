import type {ViewStyle} from 'react-native';
import {Easing, useAnimatedStyle, withTiming} from 'react-native-reanimated';

const SELECTION_DURATION_MS = 180;

/** Returns an animated style that fades a selection highlight in and out. */
export function useSelectionStyle(
  isSelected: boolean,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  return useAnimatedStyle<ViewStyle>(() => ({
    opacity: withTiming(isSelected ? 1 : 0, {
      duration: SELECTION_DURATION_MS,
      easing: Easing.out(Easing.quad),
    }),
  }));
}
