import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import type {FrameKeypoints, Measurement, Size} from 'features/analysis';
import {isHeightMeasurement, isOnTarget} from 'features/feedback';
import type {PictureLayout} from 'features/framing';
import type {Handedness} from 'features/strokes';
import {useFeedback} from 'i18n/useFeedback';
import {colors, layout} from 'theme';

import {computeMarkerGeometry, positionLabel} from './markerGeometry';
import {MarkerShapes} from './MarkerShapes';
import {styles} from './styles';

/** The label has a fixed size. */
const MAX_FONT_SCALE = 1.15;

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
  const isInsideTarget = isOnTarget(measurement);
  const fillColor = isInsideTarget ? colors.positiveText : colors.accentFill;

  return (
    <>
      <MarkerShapes
        geometry={geometry}
        fillColor={fillColor}
        lineColor={isInsideTarget ? colors.positiveText : colors.accentText}
      />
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
            color={isInsideTarget ? 'screenBackground' : 'contentPrimary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatValue(measurement)}
          </Text>
        </View>
      )}
    </>
  );
}
