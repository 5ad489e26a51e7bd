import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {Text} from 'components/Text';
import type {FrameKeypoints, Measurement, Size} from 'features/analysis';
import {isHeightMeasurement, isOnTarget} from 'features/feedback';
import type {PictureLayout} from 'features/framing';
import type {Handedness} from 'features/strokes';
import {useFeedback} from 'i18n/useFeedback';
import {colors, layout} from 'theme';

import {formatPoint} from '../svgPath';
import {
  computeMarkerGeometry,
  formatArc,
  positionLabel,
} from './markerGeometry';
import {styles} from './styles';

interface Props {
  measurement: Measurement;
  frame: FrameKeypoints;
  handedness: Handedness;
  pictureLayout: PictureLayout;
  viewport: Size;
  /** Shows an angle's value beside the marker. */
  hasLabel: boolean;
}

/** Marks the measured keypoint: red outside the target range, green inside it. */
export function FaultMarker({
  measurement,
  frame,
  handedness,
  pictureLayout,
  viewport,
  hasLabel,
}: Props): ReactElement {
  const {formatValue} = useFeedback();
  const geometry = computeMarkerGeometry(
    frame,
    measurement.metric,
    handedness,
    pictureLayout,
  );
  const {center, rayPoints} = geometry;
  const arc = rayPoints && formatArc(center, rayPoints);
  const isPositive = isOnTarget(measurement);
  const lineColor = isPositive ? colors.positiveText : colors.accentText;
  const fillColor = isPositive ? colors.positiveText : colors.accentFill;

  return (
    <>
      <Svg width="100%" height="100%" style={layout.overlay}>
        {arc && (
          <>
            <Path
              d={`${arc}L${formatPoint(center)}Z`}
              fill={fillColor}
              fillOpacity={0.35}
            />
            <Path
              d={arc}
              fill="none"
              stroke={lineColor}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          </>
        )}
        <Circle
          cx={center.x}
          cy={center.y}
          r={16}
          fill={fillColor}
          fillOpacity={0.35}
        />
        <Circle
          testID="fault-marker"
          cx={center.x}
          cy={center.y}
          r={8.5}
          fill={fillColor}
          stroke={colors.contentPrimary}
          strokeWidth={2.5}
        />
      </Svg>
      {hasLabel && !isHeightMeasurement(measurement) && (
        <View
          style={[
            layout.center,
            styles.label,
            positionLabel(geometry, viewport),
            {backgroundColor: fillColor},
          ]}>
          <Text
            variant="controlLabel"
            color={isPositive ? 'screenBackground' : 'contentPrimary'}
            maxFontSizeMultiplier={1.15}>
            {formatValue(measurement)}
          </Text>
        </View>
      )}
    </>
  );
}
