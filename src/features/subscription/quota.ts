import type {Entitlement} from 'services/billing';

import {FREE_ANALYSIS_LIMIT} from './config';
import {isProActive} from './entitlement';

export function countRemainingFreeAnalyses(freeOwnUsed: number): number {
  return Math.max(0, FREE_ANALYSIS_LIMIT - freeOwnUsed);
}

export function canAnalyzeOwnClip(
  entitlement: Entitlement,
  freeOwnUsed: number,
  nowMs: number,
): boolean {
  return (
    isProActive(entitlement, nowMs) ||
    countRemainingFreeAnalyses(freeOwnUsed) > 0
  );
}
