import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';

import {useSelectionStyle} from 'components/hooks/useSelectionStyle';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {PlanId} from 'services/billing';
import {layout} from 'theme';

import type {PaywallViewModel} from '../usePaywallViewModel';
import {PlanPrice} from './PlanPrice';
import {styles} from './styles';

interface Props {
  planId: PlanId;
  viewModel: PaywallViewModel;
  isCompact: boolean;
}

export function PlanOption({
  planId,
  viewModel,
  isCompact,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {plans, selectedPlanId, isPurchaseAvailable, activeRequest} = viewModel;
  const trial = plans?.[planId].trial;
  const isSelected = isPurchaseAvailable && planId === selectedPlanId;
  const selectionStyle = useSelectionStyle(isSelected);
  const color = isPurchaseAvailable ? 'contentPrimary' : 'contentSecondary';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={!isPurchaseAvailable || activeRequest !== null}
      style={[styles.option, isCompact && styles.compactOption]}
      onPress={() => viewModel.selectPlan(planId)}>
      <Animated.View style={[styles.selection, selectionStyle]} />
      <Icon
        name={isSelected ? 'check-circle' : 'radiobox-blank'}
        size={24}
        color={isSelected ? 'contentPrimary' : 'contentTertiary'}
      />
      <View style={layout.fill}>
        <Text variant="sectionTitle" color={color}>
          {t(`paywall.${planId}.name`)}
        </Text>
        <Text
          variant="captionText"
          color={
            trial && isPurchaseAvailable ? 'accentText' : 'contentSecondary'
          }>
          {trial
            ? t(`paywall.trial.${trial.unit}`, {count: trial.count})
            : t(`paywall.${planId}.billing`)}
        </Text>
      </View>
      <PlanPrice
        planId={planId}
        displayPrice={plans?.[planId].displayPrice}
        isLoading={viewModel.isLoadingPlans}
        color={color}
      />
    </Touchable>
  );
}
