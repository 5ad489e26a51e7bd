import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {colors} from 'theme';

interface Props {
  size: number;
}

/** The red disc with an exclamation mark that stands for a critical mark. */
export function FaultIcon({size}: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle
        cx={12}
        cy={12}
        r={11}
        fill={colors.accentFill}
        stroke={colors.contentPrimary}
        strokeWidth={1.8}
      />
      <Path
        d="M12 7.2v5.4M12 16.8h0.01"
        stroke={colors.contentPrimary}
        strokeWidth={2.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
