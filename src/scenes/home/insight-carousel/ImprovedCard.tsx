import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from 'components/Text';
import type {Insights} from 'features/progress';
import {formatDelta} from 'i18n';

import {Sparkline} from '../sparkline';
import {InsightCard} from './InsightCard';
import {styles} from './styles';

type Props = NonNullable<Insights['improved']> & {onPress(): void};

export function ImprovedCard({
  analysis,
  delta,
  trend,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const strokeName = t(`strokes.name.${analysis.strokeId}`);
  const scoreChange = t('home.scoreChange', {
    previousScore: analysis.score - delta,
    score: analysis.score,
  });
  return (
    <InsightCard
      tone="positive"
      icon="trending-up"
      title={t('home.improved')}
      summary={`${strokeName}, ${scoreChange}`}
      onPress={onPress}>
      <View style={styles.improvedContent}>
        <View style={styles.improvedText}>
          <Text variant="sectionTitle">{strokeName}</Text>
          <View style={styles.deltaRow}>
            <Text variant="scoreValue" color="positiveText">
              {formatDelta(delta)}
            </Text>
            <Text variant="captionText" color="contentSecondary">
              {scoreChange}
            </Text>
          </View>
        </View>
        <Sparkline isHighlighted trend={trend} style={styles.sparkline} />
      </View>
    </InsightCard>
  );
}
