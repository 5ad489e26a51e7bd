import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DeltaBadge} from 'components/DeltaBadge';
import {Icon} from 'components/Icon';
import {Overline} from 'components/Overline';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Analysis} from 'features/history';
import {formatDelta} from 'i18n';
import {layout} from 'theme';

import {Sparkline} from '../sparkline';
import {PersonalBestLoop} from './PersonalBestLoop';
import {styles} from './styles';

interface Props {
  personalBest: Analysis;
  trend: Analysis[];
  /** Null until the stroke has two analyses. */
  delta: number | null;
  isPlaying: boolean;
  onPress(): void;
}

export function PersonalBestCard({
  personalBest,
  trend,
  delta,
  isPlaying,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {score, strokeId} = personalBest;
  const strokeName = t(`strokes.name.${strokeId}`);
  const hasDelta = delta !== null;
  const label = hasDelta
    ? t('home.bestWithDeltaLabel', {
        strokeName,
        score,
        delta: formatDelta(delta),
      })
    : t('home.bestLabel', {strokeName, score});
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Panel isPadded={false} style={styles.card}>
        <PersonalBestLoop
          key={personalBest.id}
          analysis={personalBest}
          isPlaying={isPlaying}
        />
        <View style={styles.details}>
          <View style={styles.spreadRow}>
            <Text variant="sectionTitle" style={layout.shrink}>
              {strokeName}
            </Text>
            <Icon
              name="chevron-right"
              color="contentTertiary"
              style={styles.chevron}
            />
          </View>
          <View>
            <View style={[styles.spreadRow, styles.wrappingRow]}>
              <Overline label={t('common.best')} />
              {hasDelta && <Overline label={t('common.latest')} />}
            </View>
            <View style={styles.spreadRow}>
              <Text variant="scoreValue" color="bestScoreColor">
                {score}
              </Text>
              {hasDelta && (
                <>
                  <Sparkline
                    trend={trend}
                    personalBest={personalBest}
                    style={styles.sparkline}
                  />
                  <DeltaBadge delta={delta} />
                </>
              )}
            </View>
          </View>
        </View>
      </Panel>
    </Touchable>
  );
}
