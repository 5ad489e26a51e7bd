import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useFormatters} from 'i18n';

import {styles} from './styles';

/** The five controls share one row, which leaves no room for larger captions. */
const MAX_FONT_SCALE = 1.2;

interface ToggleProps {
  onPress(): void;
}

export function RateToggle({
  rate,
  onPress,
}: ToggleProps & {rate: number}): ReactElement {
  const {t} = useTranslation();
  const rateText = `${useFormatters().formatNumber(rate)}×`;
  return (
    <Touchable
      aria-label={t('review.rateLabel', {rate: rateText})}
      onPress={onPress}
      style={[styles.toggle, styles.outlined]}>
      <Text variant="controlLabel" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {rateText}
      </Text>
      <Text
        variant="captionText"
        color="contentSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t(rate < 1 ? 'review.slow' : 'review.normal')}
      </Text>
    </Touchable>
  );
}

export function SplitToggle({
  isSplit,
  onPress,
}: ToggleProps & {isSplit: boolean}): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      role="switch"
      aria-label={t('review.splitLabel')}
      aria-checked={isSplit}
      onPress={onPress}
      style={[styles.toggle, styles.outlined, isSplit && styles.activeToggle]}>
      <Icon name="compare" size={20} />
      <Text
        variant="captionText"
        color={isSplit ? 'contentPrimary' : 'contentSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('review.split')}
      </Text>
    </Touchable>
  );
}
