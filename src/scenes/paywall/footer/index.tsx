import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {PrimaryButton} from 'components/PrimaryButton';
import {Text} from 'components/Text';
import {useSceneNavigation} from 'scenes/routes';
import {layout} from 'theme';

import {Notice} from '../notice';
import {PriceTerms} from '../price-terms';
import type {PaywallViewModel} from '../usePaywallViewModel';
import {FooterLink} from './FooterLink';
import {styles} from './styles';

interface Props {
  viewModel: PaywallViewModel;
}

export function Footer({viewModel}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const {selectedPlanId, isPurchaseAvailable, activeRequest, notice} =
    viewModel;
  const plan = viewModel.plans?.[selectedPlanId];

  return (
    <View>
      <View style={styles.status}>
        {viewModel.isLoadingPlans && (
          <View style={[layout.row, layout.center]}>
            <ActivityIndicator size={18} />
            <Text color="contentSecondary">{t('paywall.loadingPrices')}</Text>
          </View>
        )}
        {notice && (
          <Notice
            notice={notice}
            isFilled={isPurchaseAvailable}
            onRetry={viewModel.reloadPlans}
          />
        )}
        {plan && isPurchaseAvailable && (
          <PriceTerms planId={selectedPlanId} plan={plan} />
        )}
      </View>
      <PrimaryButton
        label={t(plan?.trial ? 'paywall.startTrial' : 'paywall.subscribe')}
        isDisabled={!isPurchaseAvailable || activeRequest === 'restore'}
        isLoading={activeRequest === 'purchase'}
        onPress={viewModel.purchaseSelectedPlan}
      />
      <View style={styles.links}>
        <FooterLink
          label={t('paywall.restore')}
          color="contentPrimary"
          isDisabled={!viewModel.isRestoreAvailable || activeRequest !== null}
          isLoading={activeRequest === 'restore'}
          onPress={viewModel.restorePurchases}
        />
        <FooterLink
          label={t('paywall.terms')}
          onPress={() => navigation.navigate('Legal', {page: 'terms'})}
        />
        <FooterLink
          label={t('paywall.privacy')}
          onPress={() => navigation.navigate('Legal', {page: 'privacy'})}
        />
      </View>
    </View>
  );
}
