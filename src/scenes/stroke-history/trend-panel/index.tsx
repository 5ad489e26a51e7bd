import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DeltaBadge} from 'components/DeltaBadge';
import {Overline} from 'components/Overline';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import type {Analysis} from 'features/history';
import type {StrokeProgress} from 'features/progress';
import {useFormatters} from 'i18n';
import {layout} from 'theme';

import {TrendChart} from '../trend-chart';
import {styles} from './styles';

interface Props extends StrokeProgress {
  personalBest: Analysis;
  latest: Analysis;
}

export function TrendPanel({
  personalBest,
  latest,
  delta,
  trend,
  ownAnalysisCount,
}: Props): ReactElement {
  const {t} = useTranslation();
  const total = useFormatters().formatNumber(ownAnalysisCount);
  return (
    <Panel style={styles.panel}>
      <View style={styles.summary}>
        <View accessible>
          <Overline label={t('common.best')} />
          <Text variant="scoreValue" color="bestScoreColor">
            {personalBest.score}
          </Text>
        </View>
        <View style={styles.divider} />
        <View accessible>
          <Overline label={t('common.latest')} />
          <View style={layout.row}>
            <Text variant="scoreValue">{latest.score}</Text>
            {delta !== null && <DeltaBadge delta={delta} />}
          </View>
        </View>
        <Text
          variant="captionText"
          color="contentSecondary"
          style={styles.count}>
          {trend.length < ownAnalysisCount
            ? t('history.partialCount', {shown: trend.length, total})
            : t('history.count', {count: ownAnalysisCount})}
        </Text>
      </View>
      <TrendChart trend={trend} personalBestId={personalBest.id} />
      {trend.length === 1 && (
        <Text variant="captionText" color="contentSecondary" align="center">
          {t('history.singleScoreHint')}
        </Text>
      )}
    </Panel>
  );
}
