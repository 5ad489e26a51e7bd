import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import {PREVIEW_SHEET_LAYOUT} from 'assets/references';

const {columnCount, rowCount, frameDurationMs} = PREVIEW_SHEET_LAYOUT;
const FRAME_COUNT = columnCount * rowCount;
/** Each sheet is centred on contact. */
const CONTACT_FRAME_INDEX = Math.ceil(FRAME_COUNT / 2);
const REPEAT_FOREVER = -1;

/** Returns the sprite sheet cell that all previews show. It loops while the screen is focused. */
export function usePreviewFrameIndex(): DerivedValue<number> {
  const isMotionReduced = useReducedMotion();
  const framePosition = useSharedValue(CONTACT_FRAME_INDEX);

  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced) {
        return;
      }
      const timing = {
        duration: FRAME_COUNT * frameDurationMs,
        easing: Easing.linear,
      };
      framePosition.set(0);
      framePosition.set(
        withRepeat(withTiming(FRAME_COUNT, timing), REPEAT_FOREVER),
      );
      return () => cancelAnimation(framePosition);
    }, [framePosition, isMotionReduced]),
  );

  return useDerivedValue(() => Math.floor(framePosition.get()) % FRAME_COUNT);
}
