import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {HistoryEntry} from 'features/progress';
import {useServices} from 'services/ServicesContext';
import {layout} from 'theme';

import {ScoreComparison} from './ScoreComparison';
import {ScoreGauge} from './ScoreGauge';
import {styles} from './styles';
import {COUNT_UP_DURATION_MS} from './useCountUp';

const FADE_TIMING = {duration: 200};

interface Props {
  entry: HistoryEntry;
  isLatest: boolean;
}

export function ScoreSummary({entry, isLatest}: Props): ReactElement {
  const {t} = useTranslation();
  const {analysis, delta, isPersonalBest} = entry;
  useSuccessHaptic(isLatest && (isPersonalBest || (delta ?? 0) > 0));

  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => {
    opacity.set(withDelay(COUNT_UP_DURATION_MS, withTiming(1, FADE_TIMING)));
  }, [opacity]);

  return (
    <View style={styles.column}>
      <ScoreGauge score={analysis.score} isPersonalBest={isPersonalBest} />
      {isPersonalBest && (
        <Animated.View style={[styles.bestBadge, fadeStyle]}>
          <Icon name="trophy" size={16} color="bestBadgeText" />
          <Text
            variant="controlLabel"
            color="bestBadgeText"
            align="center"
            style={layout.shrink}>
            {t(isLatest ? 'result.newBest' : 'common.best')}
          </Text>
        </Animated.View>
      )}
      <View style={styles.divider} />
      <Animated.View accessible style={[layout.center, fadeStyle]}>
        <ScoreComparison entry={entry} />
      </Animated.View>
    </View>
  );
}

/** Plays the effect when the count-up ends. */
function useSuccessHaptic(isSuccess: boolean): void {
  const {haptics} = useServices();
  useEffect(() => {
    if (isSuccess) {
      const timeoutId = setTimeout(
        () => haptics.playEffect('success'),
        COUNT_UP_DURATION_MS,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [haptics, isSuccess]);
}
