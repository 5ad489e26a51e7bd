import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {colors, layout, type ColorName} from 'theme';

import {cornerStyles, styles} from './styles';

const TOP_LEFT_CORNER_PATH = 'M2 42V16A14 14 0 0 1 16 2H42';

interface Props {
  /** Distance from the parent's edges. */
  inset: number;
  cornerSize?: number;
  color?: ColorName;
}

/** Draws a viewfinder's four corner marks over its parent. */
export function FramingCorners({
  inset,
  cornerSize = 44,
  color = 'contentPrimary',
}: Props): ReactElement {
  return (
    <View aria-hidden style={[layout.overlay, {margin: inset}]}>
      {Object.entries(cornerStyles).map(([cornerName, cornerStyle]) => (
        <View key={cornerName} style={[styles.corner, cornerStyle]}>
          <Svg width={cornerSize} height={cornerSize} viewBox="0 0 44 44">
            <Path
              d={TOP_LEFT_CORNER_PATH}
              fill="none"
              stroke={colors[color]}
              strokeWidth={3.2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      ))}
    </View>
  );
}
