import type {ReactElement} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';

import {colors, layout} from 'theme';

import {formatPoint, formatPolyline} from '../svgPath';
import {formatArc, type MarkerGeometry} from './markerGeometry';

const DOT_RADIUS = 8.5;
const HALO_RADIUS = 16;
const LINE_WIDTH = 2.5;
const GUIDE_DASHES = [5, 6];

interface Props {
  geometry: MarkerGeometry;
  fillColor: string;
  lineColor: string;
}

export function MarkerShapes({
  geometry: {center, rayPoints, guideEnd},
  fillColor,
  lineColor,
}: Props): ReactElement {
  const arc = rayPoints && formatArc(center, rayPoints);
  return (
    <Svg width="100%" height="100%" style={layout.overlay}>
      <G fill={fillColor} fillOpacity={0.35}>
        <Circle cx={center.x} cy={center.y} r={HALO_RADIUS} />
        {arc && <Path d={`${arc}L${formatPoint(center)}Z`} />}
      </G>
      <G
        fill="none"
        stroke={lineColor}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round">
        {arc && <Path d={arc} />}
        {guideEnd && (
          <Path
            d={formatPolyline([center, guideEnd])}
            strokeDasharray={GUIDE_DASHES}
          />
        )}
      </G>
      <Circle
        testID="fault-marker"
        cx={center.x}
        cy={center.y}
        r={DOT_RADIUS}
        fill={fillColor}
        stroke={colors.contentPrimary}
        strokeWidth={LINE_WIDTH}
      />
    </Svg>
  );
}
