import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {REFERENCES} from 'assets/references';
import {Panel} from 'components/Panel';
import {SwingLoop} from 'components/SwingLoop';
import {Text} from 'components/Text';
import {VideoLabel} from 'components/VideoLabel';
import type {StrokeId} from 'features/strokes';
import {useIsMirrored} from 'scenes/shared/useClip';
import {useServices} from 'services/ServicesContext';
import {layout} from 'theme';

import {styles} from './styles';

interface Props {
  strokeId: StrokeId;
}

/** Stands in for the trend until the stroke has an own analysis. */
export function EmptyTrend({strokeId}: Props): ReactElement {
  const {t} = useTranslation();
  const {assetResolver} = useServices();
  const isMotionReduced = useReducedMotion();
  const isMirrored = useIsMirrored('template');
  const reference = REFERENCES[strokeId];
  return (
    <Panel isPadded={false} style={styles.panel}>
      <View style={styles.video}>
        <SwingLoop
          rating={reference.loadRating()}
          videoUri={assetResolver.getVideoUri(reference.video)}
          posterSource={reference.still}
          isPlaying={!isMotionReduced}
          isMirrored={isMirrored}
          hasOverlay={false}
          style={layout.overlay}
        />
        <VideoLabel label={t('common.reference')} style={styles.label} />
      </View>
      <View style={styles.message}>
        <Text role="heading" variant="messageTitle" align="center">
          {t('history.empty.title')}
        </Text>
        <Text variant="bodyLarge" color="contentSecondary" align="center">
          {t('history.empty.message')}
        </Text>
      </View>
    </Panel>
  );
}
