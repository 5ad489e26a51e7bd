import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {Platform} from 'react-native';
import type {ReactVideoProps, VideoRef} from 'react-native-video';

import type {FrameKeypoints} from 'features/analysis';
import {
  createSeekQueue,
  findFrameIndex,
  type Playback,
} from 'features/playback';

import {pollPosition} from './pollPosition';

/**
 * Players round a seek to milliseconds. Android then shows the first frame at or
 * after that time, and iOS the frame that covers it.
 */
const SEEK_OFFSET_MS = Platform.OS === 'android' ? -2 : 2;

/** A larger step backwards means that the clip has ended and restarted. */
const MAX_POSITION_JITTER_MS = 200;

interface Options {
  frames: FrameKeypoints[];
  playback: Playback;
  /** Without a clip, each requested frame is reported at once and nothing plays. */
  hasClip: boolean;
  /** `frames` may be an earlier value of the option, as seeks take time. */
  onFrame(frames: FrameKeypoints[], frameIndex: number): void;
  onEnd?(): void;
}

interface FramePlayer {
  /** False until the first requested frame is on screen. */
  hasPicture: boolean;
  videoProps: ReactVideoProps & {ref: RefObject<VideoRef | null>};
}

/** Drives a video by frame index, and reports each frame when it is on screen. */
export function useFramePlayer({
  frames,
  playback,
  hasClip,
  onFrame,
  onEnd,
}: Options): FramePlayer {
  const videoRef = useRef<VideoRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasPicture, setHasPicture] = useState(false);
  const [seekQueue] = useState(() =>
    createSeekQueue(timeMs =>
      videoRef.current?.seek(Math.max(0, timeMs + SEEK_OFFSET_MS) / 1000, 0),
    ),
  );
  const rate = useLastPlayingRate(playback);
  const reportFrame = useEffectEvent(onFrame);

  const followPlayback = useEffectEvent((player: VideoRef) => {
    let {frameIndex} = playback;
    seekQueue.invalidatePosition();
    const stopPolling = pollPosition(player, positionMs => {
      const nextIndex = findFrameIndex(frames, positionMs);
      const hasRestarted =
        positionMs < frames[frameIndex].timeMs - MAX_POSITION_JITTER_MS;
      if (nextIndex > frameIndex) {
        frameIndex = nextIndex;
        reportFrame(frames, frameIndex);
      }
      if (hasRestarted || frameIndex === frames.length - 1) {
        stopPolling();
        onEnd?.();
      }
    });
    return stopPolling;
  });

  useEffect(() => {
    let isCurrent = true;
    let stopFollowing: (() => void) | undefined;
    if (!hasClip) {
      reportFrame(frames, playback.frameIndex);
    } else if (isLoaded) {
      seekQueue.requestSeek(frames[playback.frameIndex]?.timeMs ?? 0, () => {
        reportFrame(frames, playback.frameIndex);
        setHasPicture(true);
        if (isCurrent && playback.rate > 0 && videoRef.current) {
          stopFollowing = followPlayback(videoRef.current);
        }
      });
    }
    return () => {
      isCurrent = false;
      stopFollowing?.();
    };
  }, [frames, playback, hasClip, isLoaded, seekQueue]);

  useEffect(() => seekQueue.cancelSeeks, [seekQueue]);

  return {
    hasPicture,
    videoProps: {
      ref: videoRef,
      paused: !hasPicture || playback.rate === 0,
      rate,
      // Keeps the player running when the last frame of the swing ends the clip.
      repeat: true,
      onLoad: () => setIsLoaded(true),
      onSeek: seekQueue.completeSeek,
    },
  };
}

/** Changing the rate makes a paused video play for 100 ms on iOS, so a pause keeps it. */
function useLastPlayingRate({rate}: Playback): number {
  const [lastRate, setLastRate] = useState(1);
  if (rate > 0 && rate !== lastRate) {
    setLastRate(rate);
  }
  return lastRate;
}
