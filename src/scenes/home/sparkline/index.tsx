import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {FadingArea} from 'components/FadingArea';
import {useLayoutSize} from 'components/hooks/useLayoutSize';
import {formatPolyline} from 'components/svgPath';
import type {Analysis} from 'features/history';
import {colors, layout} from 'theme';

import {computeSparklinePoints} from './computeSparklinePoints';

const MAX_POINT_COUNT = 8;
const DOT_RADIUS = 3.75;

interface Props {
  /** At least two analyses, oldest first. */
  trend: Analysis[];
  /** Marked in gold when it is among the drawn analyses. */
  personalBest?: Analysis;
  /** Draws the line in green over a filled area. */
  isHighlighted?: boolean;
  style: StyleProp<ViewStyle>;
}

export function Sparkline({
  trend,
  personalBest,
  isHighlighted = false,
  style,
}: Props): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const analyses = trend.slice(-MAX_POINT_COUNT);
  const points = computeSparklinePoints(
    analyses.map(({score}) => score),
    size,
    DOT_RADIUS,
  );
  const linePath = formatPolyline(points);
  const latestPoint = points[points.length - 1];
  const bestPoint = points.find(
    (_, index) => analyses[index].id === personalBest?.id,
  );
  return (
    <View aria-hidden style={style} onLayout={handleLayout}>
      <Svg {...size} style={layout.overlay}>
        {isHighlighted && (
          <FadingArea
            color={colors.positiveText}
            path={`${linePath}V${size.height}H${points[0].x}Z`}
          />
        )}
        <Path
          d={linePath}
          fill="none"
          stroke={isHighlighted ? colors.positiveText : colors.contentSecondary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={latestPoint.x}
          cy={latestPoint.y}
          r={DOT_RADIUS}
          fill={isHighlighted ? colors.positiveText : colors.contentPrimary}
        />
        {bestPoint && (
          <Circle
            cx={bestPoint.x}
            cy={bestPoint.y}
            r={DOT_RADIUS}
            fill={colors.bestScoreColor}
          />
        )}
      </Svg>
    </View>
  );
}
