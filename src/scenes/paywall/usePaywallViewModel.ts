import {useState} from 'react';

import {
  purchasePlan,
  restoreEntitlement,
  selectRemainingFreeAnalyses,
  useAppDispatch,
  useAppSelector,
} from 'data';
import {
  PURCHASE_NOTICES,
  RESTORE_NOTICES,
  type BillingNotice,
} from 'scenes/shared/billingNotices';
import type {PlanId, Plans} from 'services/billing';
import {useServices} from 'services/ServicesContext';

import {useCloseWhenPro} from './useCloseWhenPro';
import {usePlans} from './usePlans';

type StoreRequest = 'purchase' | 'restore';

export interface PaywallViewModel {
  remainingFreeAnalyses: number;
  plans: Plans | null;
  selectedPlanId: PlanId;
  isLoadingPlans: boolean;
  /** False while loading, offline, unreachable or awaiting a pending purchase. */
  isPurchaseAvailable: boolean;
  isRestoreAvailable: boolean;
  activeRequest: StoreRequest | null;
  notice: BillingNotice | null;
  selectPlan(planId: PlanId): void;
  purchaseSelectedPlan(): Promise<void>;
  restorePurchases(): Promise<void>;
  reloadPlans(): void;
}

export function usePaywallViewModel(): PaywallViewModel {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const remainingFreeAnalyses = useAppSelector(selectRemainingFreeAnalyses);
  const {plans, storeStatus, setStoreStatus} = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  const [notice, setNotice] = useState<BillingNotice | null>(null);
  useCloseWhenPro();

  function startRequest(request: StoreRequest): void {
    setActiveRequest(request);
    setNotice(null);
  }

  function finishRequest(outcomeNotice: BillingNotice | null): void {
    setActiveRequest(null);
    if (outcomeNotice === 'unreachable') {
      setStoreStatus('unreachable');
    } else {
      setNotice(outcomeNotice);
    }
  }

  const isDisconnected =
    storeStatus === 'offline' || storeStatus === 'unreachable';

  return {
    remainingFreeAnalyses,
    plans,
    selectedPlanId,
    isLoadingPlans: storeStatus === 'loading',
    isPurchaseAvailable: storeStatus === 'ready' && notice !== 'pending',
    isRestoreAvailable: storeStatus === 'ready',
    activeRequest,
    notice: isDisconnected ? storeStatus : notice,
    selectPlan(planId) {
      haptics.playEffect('selection');
      setSelectedPlanId(planId);
    },
    async purchaseSelectedPlan() {
      startRequest('purchase');
      const outcome = await dispatch(purchasePlan(selectedPlanId));
      finishRequest(PURCHASE_NOTICES[outcome]);
    },
    async restorePurchases() {
      startRequest('restore');
      const outcome = await dispatch(restoreEntitlement());
      finishRequest(RESTORE_NOTICES[outcome]);
    },
    reloadPlans: () => setStoreStatus('loading'),
  };
}
