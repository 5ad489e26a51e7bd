import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {useLayoutSize} from 'components/hooks/useLayoutSize';
import {colors, layout} from 'theme';

import {styles} from './styles';

const SKEW_DEGREES = 16;
const CORNER_RADIUS = 11;

const TONE_COLORS = {
  neutral: {fill: colors.controlFill, stroke: colors.controlBorder},
  accent: {fill: colors.accentContainer, stroke: colors.accentBorder},
};

interface Props {
  tone?: keyof typeof TONE_COLORS;
  children: ReactNode;
}

/** A slanted chip with upright content. It is SVG because Android views ignore `skewX`. */
export function SkewedChip({tone = 'neutral', children}: Props): ReactElement {
  const [{width, height}, handleLayout] = useLayoutSize();
  const skewOffset = height * Math.tan((SKEW_DEGREES * Math.PI) / 180);
  return (
    <View onLayout={handleLayout}>
      {width > 0 && (
        <Svg width={width} height={height} style={layout.overlay}>
          <Rect
            x={skewOffset}
            y={0.5}
            width={width - skewOffset}
            height={height - 1}
            rx={CORNER_RADIUS}
            transform={`skewX(${-SKEW_DEGREES})`}
            {...TONE_COLORS[tone]}
          />
        </Svg>
      )}
      <View style={[layout.center, styles.content]}>{children}</View>
    </View>
  );
}
