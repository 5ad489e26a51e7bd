import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {FadingArea} from 'components/FadingArea';
import {useLayoutSize} from 'components/hooks/useLayoutSize';
import {formatPolyline} from 'components/svgPath';
import type {Analysis} from 'features/history';
import {colors} from 'theme';

import {DateAxis, ScoreAxis} from './Axes';
import {computeChartPoints, PLOT_BOTTOM} from './chartGeometry';
import {Highlights} from './Highlights';

const CHART_HEIGHT = 178;

/** With more points, their dots would touch. */
const MAX_DOT_COUNT = 16;

interface Props {
  /** At least one analysis, oldest first. */
  trend: Analysis[];
  personalBestId: string;
}

export function TrendChart({trend, personalBestId}: Props): ReactElement {
  const {t} = useTranslation();
  const [{width}, handleLayout] = useLayoutSize();
  const scores = trend.map(({score}) => score);
  const points = computeChartPoints(scores, width);
  const linePath = formatPolyline(points);

  return (
    <View
      accessible
      role="img"
      aria-label={t('history.trendLabel', {scores: scores.join(', ')})}
      onLayout={handleLayout}>
      <Svg width={width} height={CHART_HEIGHT}>
        <ScoreAxis chartWidth={width} />
        <DateAxis trend={trend} points={points} chartWidth={width} />
        <FadingArea
          path={`${linePath}V${PLOT_BOTTOM}H${points[0].x}Z`}
          color={colors.contentTertiary}
        />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.contentPrimary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {points.length <= MAX_DOT_COUNT &&
          points.map(({x, y}, index) => (
            <Circle
              key={trend[index].id}
              cx={x}
              cy={y}
              r={3.75}
              fill={colors.surfaceHigh}
              stroke={colors.contentPrimary}
              strokeWidth={2}
            />
          ))}
        <Highlights
          points={points}
          bestIndex={trend.findIndex(({id}) => id === personalBestId)}
          chartWidth={width}
        />
      </Svg>
    </View>
  );
}
