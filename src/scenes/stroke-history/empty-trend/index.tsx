import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {VideoLabel} from 'components/VideoLabel';
import type {StrokeId} from 'features/strokes';
import {ReferenceLoop} from 'scenes/shared/ReferenceLoop';

import {styles} from './styles';

interface Props {
  strokeId: StrokeId;
}

/** Replaces the trend until the stroke has an own analysis. */
export function EmptyTrend({strokeId}: Props): ReactElement {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Panel isPadded={false} style={styles.panel}>
      <View style={styles.video}>
        <ReferenceLoop strokeId={strokeId} isPlaying={!isMotionReduced} />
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
