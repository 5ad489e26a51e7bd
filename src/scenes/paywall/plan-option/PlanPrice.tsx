import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from 'components/Text';
import type {PlanId} from 'services/billing';
import type {ColorName} from 'theme';

import {styles} from './styles';

interface Props {
  planId: PlanId;
  displayPrice: string | undefined;
  isLoading: boolean;
  color: ColorName;
}

export function PlanPrice({
  planId,
  displayPrice,
  isLoading,
  color,
}: Props): ReactElement {
  const {t} = useTranslation();
  if (!isLoading && !displayPrice) {
    return (
      <Text
        variant="captionText"
        color="contentSecondary"
        align="right"
        style={styles.missingPrice}>
        {t('paywall.priceUnavailable')}
      </Text>
    );
  }
  return (
    <View style={styles.price}>
      {isLoading ? (
        <View style={styles.priceSkeleton} />
      ) : (
        <Text
          variant="messageTitle"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1}>
          {displayPrice}
        </Text>
      )}
      <Text variant="captionText" color="contentSecondary">
        {t(`paywall.${planId}.period`)}
      </Text>
    </View>
  );
}
