import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from 'components/Text';
import type {Plan, PlanId} from 'services/billing';

import {styles} from './styles';

interface Props {
  planId: PlanId;
  plan: Plan;
}

/** The price, trial and renewal terms that both stores require beside the purchase button. */
export function PriceTerms({planId, plan}: Props): ReactElement {
  const {t} = useTranslation();
  const {displayPrice: price, trial} = plan;
  const period = t(`paywall.${planId}.period`);
  return (
    <View>
      <Text variant="chipLabel" align="center">
        {trial
          ? t(`paywall.trialTerms.${trial.unit}`, {
              count: trial.count,
              price,
              period,
            })
          : t('paywall.priceTerms', {price, period})}
      </Text>
      <Text
        variant="captionText"
        color="contentSecondary"
        align="center"
        style={styles.renewal}>
        {t('paywall.renewalTerms')}
      </Text>
    </View>
  );
}
