import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createFadeStops, GradientFill} from 'components/GradientFill';
import {useLayoutSize} from 'components/hooks/useLayoutSize';
import {Text} from 'components/Text';
import {VideoLabel} from 'components/VideoLabel';
import type {Measurement} from 'features/analysis';
import {isHeightMeasurement, isOnTarget} from 'features/feedback';
import {useFeedback} from 'i18n/useFeedback';
import {colors, layout} from 'theme';

import {styles} from './styles';

const FADE_STOPS = createFadeStops(colors.surfaceHigh);

/** In a lower pane a label on the video would cover the player, so the title moves below it. */
const MIN_HEIGHT_FOR_LABEL = 330;

/** The captions have a fixed height, which keeps both panes at the same scale. */
const MAX_FONT_SCALE = 1.15;

interface Props {
  title: string;
  measurement: Measurement | undefined;
}

/** Labels one pane of the split view with its title and its measured value. */
export function PaneCaptions({title, measurement}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatValue} = useFeedback();
  const [{height}, handleLayout] = useLayoutSize();
  const hasLabel = height >= MIN_HEIGHT_FOR_LABEL;
  const isHeight = measurement && isHeightMeasurement(measurement);
  const metricName = measurement && t(`feedback.metric.${measurement.metric}`);

  return (
    <View
      accessible
      onLayout={handleLayout}
      style={[layout.overlay, styles.captions]}>
      <View style={styles.fade}>
        <GradientFill direction="up" stops={FADE_STOPS} />
      </View>
      {hasLabel && <VideoLabel label={title} style={styles.paneTitle} />}
      <View style={isHeight ? styles.valueColumn : styles.valueRow}>
        <Text
          variant="captionText"
          color="contentSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={layout.shrink}>
          {hasLabel ? metricName : title}
        </Text>
        {measurement && (
          <Text
            variant={isHeight ? 'chipLabel' : 'messageTitle'}
            color={isOnTarget(measurement) ? 'positiveText' : 'accentText'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatValue(measurement)}
          </Text>
        )}
      </View>
    </View>
  );
}
