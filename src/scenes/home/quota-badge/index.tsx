import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SkewedChip} from 'components/SkewedChip';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {
  selectIsLegacyBuyer,
  selectIsPro,
  selectRemainingFreeAnalyses,
  useAppSelector,
} from 'data';

import {styles} from './styles';

interface Props {
  onUpgradePress(): void;
}

/** Shows the remaining free analyses or "Pro". Legacy buyers get no badge. */
export function QuotaBadge({onUpgradePress}: Props): ReactElement | null {
  const {t} = useTranslation();
  const isLegacyBuyer = useAppSelector(selectIsLegacyBuyer);
  const isPro = useAppSelector(selectIsPro);
  const remaining = useAppSelector(selectRemainingFreeAnalyses);

  if (isLegacyBuyer) {
    return null;
  }
  const chip = (
    <SkewedChip tone="accent">
      <Text variant="chipLabel">
        {isPro
          ? t('paywall.badge.pro')
          : t('paywall.badge.freeLeft', {remaining})}
      </Text>
    </SkewedChip>
  );
  if (isPro) {
    return chip;
  }
  return (
    <Touchable
      accessibilityHint={t('paywall.badge.hint')}
      style={styles.button}
      onPress={onUpgradePress}>
      {chip}
    </Touchable>
  );
}
