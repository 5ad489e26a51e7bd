import {useEffect, useState} from 'react';

import {selectHistoryEntry, selectStrokeProgress, useAppSelector} from 'data';
import type {HistoryEntry} from 'features/progress';
import {useSceneNavigation} from 'scenes/routes';

interface ResultViewModel {
  /** Undefined once the analysis has been deleted. */
  entry: HistoryEntry | undefined;
  /** The analysis is the newest own one of its stroke. */
  isLatest: boolean;
  isConfirmingDeletion: boolean;
  setIsConfirmingDeletion(isConfirming: boolean): void;
  openFrameReview(isSplit: boolean): void;
  openHome(): void;
}

export function useResultViewModel(analysisId: string): ResultViewModel {
  const navigation = useSceneNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const entry = useAppSelector(state => selectHistoryEntry(state, analysisId));
  const latest = useAppSelector(
    state =>
      entry && selectStrokeProgress(state, entry.analysis.strokeId).latest,
  );

  useEffect(() => {
    if (!entry) {
      navigation.goBack();
    }
  }, [entry, navigation]);

  return {
    entry,
    isLatest: latest?.id === analysisId,
    isConfirmingDeletion,
    setIsConfirmingDeletion,
    openFrameReview: isSplit =>
      navigation.navigate('FrameReview', {analysisId, isSplit}),
    openHome: () => navigation.popTo('Home'),
  };
}
