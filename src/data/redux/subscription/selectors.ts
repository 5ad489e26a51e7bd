import {selectFreeOwnUsed} from 'data/redux/quota';
import type {RootState} from 'data/redux/types';
import {
  canAnalyzeOwnClip,
  countRemainingFreeAnalyses,
  isProActive,
} from 'features/subscription';

export function selectIsPro(state: RootState): boolean {
  return isProActive(state.entitlement, Date.now());
}

export function selectIsLegacyBuyer(state: RootState): boolean {
  return state.entitlement.source === 'legacy';
}

export function selectRemainingFreeAnalyses(state: RootState): number {
  return countRemainingFreeAnalyses(selectFreeOwnUsed(state));
}

export function selectCanAnalyzeOwnClip(state: RootState): boolean {
  return canAnalyzeOwnClip(
    state.entitlement,
    selectFreeOwnUsed(state),
    Date.now(),
  );
}
