import {useEffect, useRef, useState} from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {shallowEqual} from 'react-redux';

import {
  selectInsights,
  selectStrokeProgress,
  selectUnreadableAnalysisCount,
  useAppSelector,
  type RootState,
} from 'data';
import type {Insights} from 'features/progress';
import {STROKE_IDS, type StrokeId} from 'features/strokes';

import {
  findPlayingStrokes,
  type CardFrame,
  type CardFrames,
  type Viewport,
} from './findPlayingStrokes';

/** Creating a video player is slow, so the playing cards change only once scrolling pauses. */
const SCROLL_DEBOUNCE_MS = 150;

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

interface HomeViewModel {
  insights: Insights;
  unreadableCount: number;
  playingStrokeIds: StrokeId[];
  handleScroll: ScrollHandler;
  setCardFrame(strokeId: StrokeId, frame: CardFrame): void;
}

export function useHomeViewModel(): HomeViewModel {
  const isMotionReduced = useReducedMotion();
  const analyzedStrokeIds = useAppSelector(
    selectAnalyzedStrokeIds,
    shallowEqual,
  );
  const [cardFrames, setCardFrames] = useState<CardFrames>({});
  const [viewport, handleScroll] = useDebouncedViewport();
  return {
    insights: useAppSelector(selectInsights),
    unreadableCount: useAppSelector(selectUnreadableAnalysisCount),
    playingStrokeIds: isMotionReduced
      ? []
      : findPlayingStrokes(analyzedStrokeIds, cardFrames, viewport),
    handleScroll,
    setCardFrame: (strokeId, frame) =>
      setCardFrames(frames => ({...frames, [strokeId]: frame})),
  };
}

function selectAnalyzedStrokeIds(state: RootState): StrokeId[] {
  return STROKE_IDS.filter(
    strokeId => selectStrokeProgress(state, strokeId).personalBest,
  );
}

function useDebouncedViewport(): [Viewport, ScrollHandler] {
  const {height} = useWindowDimensions();
  const [viewport, setViewport] = useState<Viewport>({
    y: 0,
    height,
    contentHeight: height,
  });
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  const handleScroll: ScrollHandler = ({nativeEvent}) => {
    const nextViewport = {
      y: nativeEvent.contentOffset.y,
      height: nativeEvent.layoutMeasurement.height,
      contentHeight: nativeEvent.contentSize.height,
    };
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(
      () => setViewport(nextViewport),
      SCROLL_DEBOUNCE_MS,
    );
  };

  return [viewport, handleScroll];
}
