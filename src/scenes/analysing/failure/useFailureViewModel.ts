import {retryAnalysis, selectIsPro, useAppDispatch, useAppSelector} from 'data';
import type {AnalysisFailure, PendingAnalysis} from 'features/history';
import {
  STROKE_IDS,
  STROKES,
  type Handedness,
  type StrokeId,
} from 'features/strokes';
import {useSceneNavigation} from 'scenes/routes';
import {useQuotaGate} from 'scenes/shared/useQuotaGate';

import {FAILURE_PRESENTATIONS} from './failurePresentations';

/** With the wrong racket arm, the racket is missing or a forehand looks like a backhand. */
const HANDEDNESS_FAILURES: AnalysisFailure[] = [
  'no_racket',
  'no_swing',
  'wrong_stroke',
];

export interface FailureViewModel {
  canFilmAgain: boolean;
  hasQuotaNote: boolean;
  /** The racket arm to offer for a retry; null when the arm cannot be the cause. */
  alternativeHandedness: Handedness | null;
  /** The strokes to offer for a retry of the same clip. */
  alternativeStrokeIds: StrokeId[];
  isCheckingQuota: boolean;
  retryClip(changes?: {handedness?: Handedness; strokeId?: StrokeId}): void;
  openRecordingGuide(): void;
}

export function useFailureViewModel(
  {strokeId, source, handedness}: PendingAnalysis,
  failure: AnalysisFailure,
): FailureViewModel {
  const dispatch = useAppDispatch();
  const navigation = useSceneNavigation();
  const isPro = useAppSelector(selectIsPro);
  const {runWithQuota, isCheckingQuota} = useQuotaGate();
  const isOwnClip = source === 'own';
  const otherHandedness = handedness === 'right' ? 'left' : 'right';
  const otherStrokeIds = STROKE_IDS.filter(
    id => STROKES[id].family !== STROKES[strokeId].family,
  );

  return {
    canFilmAgain: isOwnClip && FAILURE_PRESENTATIONS[failure].isClipAtFault,
    hasQuotaNote: isOwnClip && !isPro && failure !== 'quota_exhausted',
    alternativeHandedness:
      isOwnClip && HANDEDNESS_FAILURES.includes(failure)
        ? otherHandedness
        : null,
    alternativeStrokeIds:
      isOwnClip && failure === 'wrong_stroke' ? otherStrokeIds : [],
    isCheckingQuota,
    retryClip: changes =>
      isOwnClip
        ? runWithQuota(() => dispatch(retryAnalysis(changes)))
        : dispatch(retryAnalysis()),
    openRecordingGuide: () =>
      runWithQuota(() => navigation.popTo('RecordingGuide', {strokeId})),
  };
}
