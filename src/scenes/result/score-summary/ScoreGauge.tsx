import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {Text} from 'components/Text';
import {colors, layout} from 'theme';

import {GAUGE_SIZE, styles} from './styles';
import {useCountUp} from './useCountUp';

const STROKE_WIDTH = 10;
const CENTER = GAUGE_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** The caption must fit inside the ring. */
const MAX_FONT_SCALE = 1.2;

interface Props {
  score: number;
  isPersonalBest: boolean;
}

export function ScoreGauge({score, isPersonalBest}: Props): ReactElement {
  const {t} = useTranslation();
  const shownScore = useCountUp(score);
  return (
    <View
      accessible
      role="img"
      aria-label={t('result.scoreLabel', {score})}
      style={[layout.center, styles.gauge]}>
      <Svg width={GAUGE_SIZE} height={GAUGE_SIZE} style={layout.overlay}>
        <Circle {...RING_PROPS} stroke={colors.trackFill} />
        <Circle
          {...RING_PROPS}
          stroke={
            isPersonalBest ? colors.bestScoreColor : colors.contentPrimary
          }
          strokeDasharray={[(CIRCUMFERENCE * shownScore) / 100, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text
        variant="gaugeValue"
        style={score === 100 && styles.threeDigitScore}>
        {Math.round(shownScore)}
      </Text>
      <Text
        variant="captionText"
        color="contentSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.scaleCaption}>
        {t('result.scale')}
      </Text>
    </View>
  );
}
