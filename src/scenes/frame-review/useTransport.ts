import {useRef, useState} from 'react';
import {useSharedValue, type DerivedValue} from 'react-native-reanimated';

import {clampValue, type StrokeRating} from 'features/analysis';
import {findNearestPhase, type Playback} from 'features/playback';
import type {Phase} from 'features/strokes';
import {useServices} from 'services/ServicesContext';

const SLOW_RATE = 0.25;

/** The playback state of Frame Review, and the commands that change it. */
export interface Transport {
  playback: Playback;
  isPlaying: boolean;
  /** The rate at which the play button plays. */
  playRate: number;
  lastFrameIndex: number;
  /** The phase whose key frame is nearest. */
  phase: Phase;
  /** Follows playback without a render. */
  playheadIndex: DerivedValue<number>;
  seekToFrame(frameIndex: number): void;
  stepFrame(frameOffset: number): void;
  togglePlayback(): void;
  togglePlayRate(): void;
  restartPlayback(): void;
  handleFrame(frameIndex: number): void;
}

export function useTransport(
  rating: StrokeRating,
  initialFrameIndex: number,
): Transport {
  const {haptics} = useServices();
  const [playback, setPlayback] = useState({
    frameIndex: initialFrameIndex,
    rate: 0,
  });
  const [playRate, setPlayRate] = useState(SLOW_RATE);
  const [phase, setPhase] = useState(
    findNearestPhase(rating, initialFrameIndex),
  );
  const playheadIndex = useSharedValue(initialFrameIndex);
  // Reading a shared value blocks on the UI thread, so commands read this copy.
  const playheadRef = useRef(initialFrameIndex);
  const lastFrameIndex = rating.frames.length - 1;
  const isPlaying = playback.rate > 0;

  function movePlayhead(frameIndex: number): void {
    playheadRef.current = frameIndex;
    playheadIndex.set(frameIndex);
    setPhase(findNearestPhase(rating, frameIndex));
  }

  function requestPlayback(index: number, rate: number): void {
    const frameIndex = clampValue(index, 0, lastFrameIndex);
    movePlayhead(frameIndex);
    setPlayback({frameIndex, rate});
  }

  function stepFrame(frameOffset: number): void {
    haptics.playEffect('selection');
    requestPlayback(playheadRef.current + frameOffset, 0);
  }

  function togglePlayRate(): void {
    const nextRate = playRate === SLOW_RATE ? 1 : SLOW_RATE;
    setPlayRate(nextRate);
    if (isPlaying) {
      requestPlayback(playheadRef.current, nextRate);
    }
  }

  return {
    playback,
    isPlaying,
    playRate,
    lastFrameIndex,
    phase,
    playheadIndex,
    seekToFrame: frameIndex => requestPlayback(frameIndex, 0),
    stepFrame,
    togglePlayback: () =>
      requestPlayback(playheadRef.current, isPlaying ? 0 : playRate),
    togglePlayRate,
    restartPlayback: () => requestPlayback(0, playRate),
    // While paused, the playhead stays on the requested frame, ahead of a slow seek.
    handleFrame: frameIndex => isPlaying && movePlayhead(frameIndex),
  };
}
