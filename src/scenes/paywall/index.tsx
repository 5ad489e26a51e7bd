import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import type {SceneProps} from 'scenes/routes';
import {PLAN_IDS} from 'services/billing';

import {Benefits} from './benefits';
import {Footer} from './footer';
import {Hero} from './hero';
import {PlanOption} from './plan-option';
import {styles} from './styles';
import {usePaywallViewModel} from './usePaywallViewModel';

/** Below this window height, the regular layout would push the purchase button out of view. */
const REGULAR_LAYOUT_MIN_HEIGHT = 780;

export function PaywallScene({
  navigation,
}: SceneProps<'Paywall'>): ReactElement {
  const {t} = useTranslation();
  const viewModel = usePaywallViewModel();
  const {height, fontScale} = useWindowDimensions();
  const isCompact = height / fontScale < REGULAR_LAYOUT_MIN_HEIGHT;
  // A notice replaces the benefits where it would otherwise overflow the card.
  const areBenefitsHidden =
    viewModel.notice !== null && (isCompact || viewModel.isPurchaseAvailable);

  return (
    <Screen isScrollable={false} contentStyle={styles.screen}>
      <View style={styles.glow}>
        <View style={styles.card}>
          <ScrollView
            bounces={false}
            contentContainerStyle={[
              styles.content,
              isCompact && styles.compactContent,
            ]}>
            <Hero
              remainingFreeAnalyses={viewModel.remainingFreeAnalyses}
              isCompact={isCompact}
            />
            {!areBenefitsHidden && <Benefits isCompact={isCompact} />}
            <View
              role="radiogroup"
              aria-label={t('paywall.planGroup')}
              style={styles.plans}>
              {PLAN_IDS.map(planId => (
                <PlanOption
                  key={planId}
                  planId={planId}
                  viewModel={viewModel}
                  isCompact={isCompact}
                />
              ))}
            </View>
            <Footer viewModel={viewModel} />
          </ScrollView>
          <IconButton
            icon="close"
            label={t('common.close')}
            backgroundColor="overlayOutline"
            style={styles.closeButton}
            onPress={navigation.goBack}
          />
        </View>
      </View>
    </Screen>
  );
}
