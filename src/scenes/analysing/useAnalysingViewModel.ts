import {useEffect, useState} from 'react';

import {
  discardAnalysis,
  selectAnalysis,
  selectPendingAnalysis,
  useAppDispatch,
  useAppSelector,
} from 'data';
import type {PendingAnalysis} from 'features/history';
import {useSceneNavigation} from 'scenes/routes';
import {useWakeLock} from 'services/useWakeLock';

interface AnalysingViewModel {
  /** Null when the analysis finished before the screen opened. */
  analysis: PendingAnalysis | null;
  cancelAnalysis(): void;
}

export function useAnalysingViewModel(analysisId: string): AnalysingViewModel {
  const dispatch = useAppDispatch();
  const navigation = useSceneNavigation();
  const isDone = useAppSelector(state => !!selectAnalysis(state, analysisId));

  // The last pending state stays on screen until Result has replaced this scene.
  const pendingAnalysis = useAppSelector(selectPendingAnalysis);
  const [analysis, setAnalysis] = useState(pendingAnalysis);
  if (pendingAnalysis && pendingAnalysis !== analysis) {
    setAnalysis(pendingAnalysis);
  }

  useWakeLock(pendingAnalysis?.failure === null);

  useEffect(() => {
    if (isDone) {
      navigation.replace('Result', {analysisId});
    }
  }, [analysisId, isDone, navigation]);

  // Covers Cancel, the back button, Android's back gesture and "Film again".
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        dispatch(discardAnalysis(analysisId));
      }),
    [analysisId, dispatch, navigation],
  );

  return {analysis, cancelAnalysis: () => navigation.goBack()};
}
