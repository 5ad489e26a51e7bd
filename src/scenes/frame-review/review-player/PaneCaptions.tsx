import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createFadeStops, GradientFill} from 'components/GradientFill';
import {Text} from 'components/Text';
import {VideoLabel} from 'components/VideoLabel';
import type {Measurement} from 'features/analysis';
import {isHeightMeasurement, isOnTarget} from 'features/feedback';
import {useFeedback} from 'i18n/useFeedback';
import {colors, layout} from 'theme';

import {styles} from './styles';

const FADE_STOPS = createFadeStops(colors.surfaceHigh);

interface Props {
  title: string;
  measurement: Measurement | undefined;
}

/** Labels one pane of the split view with its title and its measured value. */
export function PaneCaptions({title, measurement}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatValue} = useFeedback();
  return (
    <View accessible style={[layout.overlay, styles.captions]}>
      <View style={styles.fade}>
        <GradientFill direction="up" stops={FADE_STOPS} />
      </View>
      <VideoLabel label={title} style={styles.paneTitle} />
      {measurement && (
        <View style={styles.valueRow}>
          <Text variant="captionText" color="contentSecondary">
            {t(`feedback.metric.${measurement.metric}`)}
          </Text>
          <Text
            variant={
              isHeightMeasurement(measurement) ? 'controlLabel' : 'messageTitle'
            }
            color={isOnTarget(measurement) ? 'positiveText' : 'accentText'}
            align="center">
            {formatValue(measurement)}
          </Text>
        </View>
      )}
    </View>
  );
}
