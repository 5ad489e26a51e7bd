import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Circle, G, Text as SvgText} from 'react-native-svg';

import type {Point} from 'features/framing';
import {colors, fontFamilies} from 'theme';

import {PLOT_BOTTOM} from './chartGeometry';

/** An upper limit for the labels of all three languages. */
const LABEL_WIDTH = 56;
const MIN_DISTANCE_FOR_TWO_LABELS = 1.5 * LABEL_WIDTH;
const LABEL_FONT_SIZE = 12;
const LABEL_CAP_HEIGHT = 9;
const LABEL_DISTANCE = 16;

interface Props {
  points: Point[];
  /** −1 when the personal best is older than the drawn analyses. */
  bestIndex: number;
  chartWidth: number;
}

/** Marks the personal best in gold and the latest score in white. */
export function Highlights({
  points,
  bestIndex,
  chartWidth,
}: Props): ReactElement {
  const {t} = useTranslation();
  const latestPoint = points[points.length - 1];
  const bestPoint = bestIndex === -1 ? null : points[bestIndex];
  const isBestNearLatest =
    bestPoint !== null &&
    chartWidth - bestPoint.x < MIN_DISTANCE_FOR_TWO_LABELS;
  const isLatestFalling = latestPoint.y > (points.at(-2) ?? latestPoint).y;
  return (
    <G>
      {latestPoint !== bestPoint && (
        <Highlight
          point={latestPoint}
          label={t('common.latest')}
          color={colors.contentPrimary}
          prefersLabelBelow={isBestNearLatest || isLatestFalling}
          chartWidth={chartWidth}
        />
      )}
      {bestPoint && (
        <Highlight
          point={bestPoint}
          label={t('common.best')}
          color={colors.bestScoreColor}
          prefersLabelBelow={false}
          chartWidth={chartWidth}
        />
      )}
    </G>
  );
}

interface HighlightProps {
  point: Point;
  label: string;
  color: string;
  prefersLabelBelow: boolean;
  chartWidth: number;
}

function Highlight({
  point: {x, y},
  label,
  color,
  prefersLabelBelow,
  chartWidth,
}: HighlightProps): ReactElement {
  const isAtRightEdge = x + LABEL_WIDTH / 2 > chartWidth;
  const baselineY = prefersLabelBelow
    ? y + LABEL_DISTANCE + LABEL_CAP_HEIGHT
    : y - LABEL_DISTANCE;
  // Near a score of 0 or 100 the label would leave the plot; the colour still identifies the point.
  const isLabelInsidePlot =
    baselineY >= LABEL_CAP_HEIGHT && baselineY <= PLOT_BOTTOM;
  return (
    <G fill={color}>
      <Circle cx={x} cy={y} r={12} fillOpacity={0.22} />
      <Circle cx={x} cy={y} r={6} />
      {isLabelInsidePlot && (
        <SvgText
          x={isAtRightEdge ? chartWidth : x}
          y={baselineY}
          textAnchor={isAtRightEdge ? 'end' : 'middle'}
          fontFamily={fontFamilies.extraBold}
          fontSize={LABEL_FONT_SIZE}>
          {label}
        </SvgText>
      )}
    </G>
  );
}
