import {useEffect, type ReactElement} from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, G, Path} from 'react-native-svg';

import {colors, layout} from 'theme';

import {
  MAX_DURATION_SECONDS,
  MIN_DURATION_SECONDS,
  MS_PER_SECOND,
} from '../useRecorder';
import {RECORD_BUTTON_SIZE} from './styles';

const RADIUS = 45;
const STROKE_WIDTH = 6;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CENTER = RECORD_BUTTON_SIZE / 2;
const TICK_ANGLE_DEGREES = (360 * MIN_DURATION_SECONDS) / MAX_DURATION_SECONDS;
const TICK_PATH = `M${RADIUS - 5} 0H${RADIUS + 5}`;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  elapsedSeconds: number;
}

/** Fills clockwise up to the maximum duration, with a tick at the minimum. */
export function DurationRing({elapsedSeconds}: Props): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    const nextProgress = Math.min(
      1,
      (elapsedSeconds + 1) / MAX_DURATION_SECONDS,
    );
    progress.set(
      withTiming(nextProgress, {
        duration: MS_PER_SECOND,
        easing: Easing.linear,
      }),
    );
  }, [elapsedSeconds, progress]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));

  return (
    <Svg
      width={RECORD_BUTTON_SIZE}
      height={RECORD_BUTTON_SIZE}
      style={layout.overlay}>
      <G
        fill="none"
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        transform={`translate(${CENTER} ${CENTER}) rotate(-90)`}>
        <Circle r={RADIUS} stroke={colors.trackFill} />
        <AnimatedCircle
          r={RADIUS}
          stroke={colors.accentText}
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={arcProps}
        />
        <G transform={`rotate(${TICK_ANGLE_DEGREES})`}>
          <Path
            d={TICK_PATH}
            stroke={colors.screenBackground}
            strokeWidth={7}
          />
          <Path d={TICK_PATH} stroke={colors.contentPrimary} strokeWidth={3} />
        </G>
      </G>
    </Svg>
  );
}
