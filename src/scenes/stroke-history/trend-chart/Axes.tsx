import type {ReactElement} from 'react';
import {G, Line, Text as SvgText} from 'react-native-svg';

import type {Analysis} from 'features/history';
import type {Point} from 'features/framing';
import {colors, fontFamilies} from 'theme';

import {useDateLabels} from '../useDateLabels';
import {computeScoreY, PLOT_BOTTOM, PLOT_LEFT} from './chartGeometry';

const GRID_SCORES = [0, 25, 50, 75, 100];
const LABELED_SCORES = [0, 50, 100];
const DATE_BASELINE_Y = PLOT_BOTTOM + 21;
const LABEL_PROPS = {
  fill: colors.contentSecondary,
  fontFamily: fontFamilies.bold,
  fontSize: 12,
};

export function ScoreAxis({chartWidth}: {chartWidth: number}): ReactElement {
  return (
    <G>
      {GRID_SCORES.map(computeScoreY).map(y => (
        <Line
          key={y}
          x1={PLOT_LEFT}
          x2={chartWidth}
          y1={y}
          y2={y}
          stroke={colors.panelBorder}
        />
      ))}
      {LABELED_SCORES.map(score => (
        <SvgText
          key={score}
          {...LABEL_PROPS}
          x={PLOT_LEFT - 9}
          y={computeScoreY(score) + 4}
          textAnchor="end">
          {String(score)}
        </SvgText>
      ))}
    </G>
  );
}

interface DateAxisProps {
  trend: Analysis[];
  points: Point[];
  chartWidth: number;
}

/** Labels the first, the middle and the last analysis; a repeated date shows as a time. */
export function DateAxis({
  trend,
  points,
  chartWidth,
}: DateAxisProps): ReactElement {
  const {formatShortDate, formatTime} = useDateLabels();
  const lastIndex = trend.length - 1;
  const middleIndex = Math.floor(lastIndex / 2);
  const ticks = [
    {index: 0, x: PLOT_LEFT, textAnchor: 'start', isVisible: lastIndex > 0},
    {
      index: middleIndex,
      x: points[middleIndex].x,
      textAnchor: 'middle',
      isVisible: lastIndex !== 1,
    },
    {
      index: lastIndex,
      x: chartWidth,
      textAnchor: 'end',
      isVisible: lastIndex > 0,
    },
  ] as const;
  const visibleTicks = ticks.filter(({isVisible}) => isVisible);
  const dates = visibleTicks.map(({index}) =>
    formatShortDate(trend[index].createdAt),
  );

  return (
    <G>
      {visibleTicks.map(({index, x, textAnchor}, tickIndex) => (
        <SvgText
          key={textAnchor}
          {...LABEL_PROPS}
          x={x}
          y={DATE_BASELINE_Y}
          textAnchor={textAnchor}>
          {dates[tickIndex] === dates[tickIndex - 1]
            ? formatTime(trend[index].createdAt)
            : dates[tickIndex]}
        </SvgText>
      ))}
    </G>
  );
}
