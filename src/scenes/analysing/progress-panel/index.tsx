import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {selectAnalysisProgress, useAppSelector} from 'data';
import {layout} from 'theme';

import {ProgressBar} from './ProgressBar';
import {styles} from './styles';

export function ProgressPanel(): ReactElement {
  const {t} = useTranslation();
  const progress = useAppSelector(selectAnalysisProgress);
  const stageLabel = t(`analysing.stage.${progress?.stage ?? 'preparing'}`);
  const percent = progress
    ? Math.floor(
        (100 * progress.processedFrameCount) / progress.totalFrameCount,
      )
    : 0;

  return (
    <Panel style={styles.panel}>
      <View style={layout.row}>
        <View aria-live="polite" style={layout.fill}>
          <Text variant="sectionTitle">{stageLabel}</Text>
        </View>
        <Text variant="messageTitle">{t('analysing.percent', {percent})}</Text>
      </View>
      <ProgressBar label={stageLabel} percent={percent} />
      <View style={styles.details}>
        {progress && (
          <Text color="contentSecondary">
            <Text variant="controlLabel">{progress.processedFrameCount}</Text>{' '}
            {t('analysing.ofFrames', {total: progress.totalFrameCount})}
          </Text>
        )}
        <View style={styles.privacyNote}>
          <Icon name="shield-lock-outline" size={16} color="contentSecondary" />
          <Text variant="captionText" color="contentSecondary">
            {t('analysing.onDevice')}
          </Text>
        </View>
      </View>
    </Panel>
  );
}
