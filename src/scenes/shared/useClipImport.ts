import {importClip} from 'data';
import type {StrokeId} from 'features/strokes';

import {useAnalysisStart} from './useAnalysisStart';
import {useQuotaGate} from './useQuotaGate';

export interface ClipImport {
  /** Opens the photo library, behind the quota gate, and analyses the picked clip. */
  startImport(): void;
  isImporting: boolean;
}

export function useClipImport(strokeId: StrokeId): ClipImport {
  const {runWithQuota, isCheckingQuota} = useQuotaGate();
  const {startAnalysis, isStarting} = useAnalysisStart();
  return {
    startImport: () => runWithQuota(() => startAnalysis(importClip(strokeId))),
    isImporting: isCheckingQuota || isStarting,
  };
}
