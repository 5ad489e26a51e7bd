import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import {formatPolyline} from 'components/svgPath';
import type {Point} from 'features/framing';
import {colors, layout} from 'theme';

import {
  MARKER_CENTER_Y,
  SCRUBBER_HEIGHT,
  TRACK_CENTER_Y,
  TRACK_INSET,
} from './styles';

const TICK_COUNT = 46;
const MAJOR_TICK_INTERVAL = 5;
const MAJOR_TICK_RADIUS = 9;
const MINOR_TICK_RADIUS = 5;

export function Ticks({width}: {width: number}): ReactElement {
  const tickDistance = (width - 2 * TRACK_INSET) / (TICK_COUNT - 1);
  const lines = Array.from({length: TICK_COUNT}, (_, index) => {
    const x = TRACK_INSET + index * tickDistance;
    const radius =
      index % MAJOR_TICK_INTERVAL === 0 ? MAJOR_TICK_RADIUS : MINOR_TICK_RADIUS;
    return [
      {x, y: TRACK_CENTER_Y - radius},
      {x, y: TRACK_CENTER_Y + radius},
    ];
  });
  return <Polylines lines={lines} color={colors.negativeDeltaText} />;
}

interface MarkerStemsProps {
  markerXValues: number[];
  frameXValues: number[];
}

/** Connects each marker to its frame, with a slant where markers were moved apart. */
export function MarkerStems({
  markerXValues,
  frameXValues,
}: MarkerStemsProps): ReactElement {
  const lines = frameXValues.map((x, index) => [
    {x: markerXValues[index], y: MARKER_CENTER_Y},
    {x, y: TRACK_CENTER_Y - MAJOR_TICK_RADIUS - MINOR_TICK_RADIUS},
    {x, y: TRACK_CENTER_Y + MINOR_TICK_RADIUS},
  ]);
  return <Polylines lines={lines} color={colors.accentText} />;
}

function Polylines({
  lines,
  color,
}: {
  lines: Point[][];
  color: string;
}): ReactElement {
  return (
    <Svg width="100%" height={SCRUBBER_HEIGHT} style={layout.overlay}>
      <Path
        d={lines.map(formatPolyline).join('')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
