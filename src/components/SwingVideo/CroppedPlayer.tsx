import type {ReactElement, ReactNode} from 'react';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {ClipVideo, type VideoUri} from 'components/ClipVideo';
import {FaultMarker} from 'components/FaultMarker';
import {PoseOverlay} from 'components/PoseOverlay';
import type {PoseTrack} from 'components/PoseOverlay/posePaths';
import type {Measurement, Size} from 'features/analysis';
import {mirrorLayout, type Framing, type PictureLayout} from 'features/framing';
import type {Playback} from 'features/playback';
import {layout} from 'theme';

import {styles} from './styles';
import {useFramePlayer} from './useFramePlayer';
import {useFrameScene} from './useFrameScene';

const PLACEHOLDER_FADE = {duration: 150};

export interface PlayerProps {
  /** Null draws the overlay alone, frame by frame. */
  videoUri: VideoUri | null;
  track: PoseTrack;
  framing: Framing;
  /** Each new object starts a seek, so it must be kept between renders. */
  playback: Playback;
  overlay?: 'full' | 'compact' | 'none';
  /** Marked on the frame that `playback` requests. */
  measurement?: Measurement;
  hasValueLabel?: boolean;
  isMirrored?: boolean;
  /** Shown until the first requested frame is on screen. */
  placeholder?: ReactNode;
  /** Called for every frame on screen, so it must not cause a render. */
  onFrame?(frameIndex: number): void;
  /** Called when playback reaches the last frame; must request a new `playback`. */
  onEnd?(): void;
  onError?(): void;
}

export function CroppedPlayer({
  videoUri,
  track,
  framing,
  playback,
  overlay = 'full',
  measurement,
  hasValueLabel = true,
  isMirrored = false,
  placeholder,
  viewport,
  onFrame,
  onEnd,
  onError,
}: PlayerProps & {viewport: Size}): ReactElement {
  function getPictureLayout(frameIndex: number): PictureLayout {
    const pictureLayout = framing(viewport, frameIndex);
    return isMirrored ? mirrorLayout(pictureLayout, viewport) : pictureLayout;
  }

  const scene = useFrameScene(track, getPictureLayout);
  const {hasPicture, videoProps} = useFramePlayer({
    frames: track.frames,
    playback,
    hasClip: videoUri !== null,
    onFrame: (frames, frameIndex) => {
      scene.drawFrame(frames, frameIndex);
      onFrame?.(frameIndex);
    },
    onEnd,
  });

  const {drawnFrameIndex} = scene;
  const markerStyle = useAnimatedStyle(() => ({
    opacity: drawnFrameIndex.get() === playback.frameIndex ? 1 : 0,
  }));
  const isLoading = videoUri !== null && !hasPicture;
  const placeholderStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isLoading ? 1 : 0, PLACEHOLDER_FADE),
  }));

  return (
    <>
      {videoUri !== null && (
        <Animated.View style={[styles.picture, scene.pictureStyle]}>
          <ClipVideo uri={videoUri} onError={onError} {...videoProps} />
        </Animated.View>
      )}
      {overlay !== 'none' && (
        <PoseOverlay paths={scene.paths} isCompact={overlay === 'compact'} />
      )}
      {measurement && (
        <Animated.View style={[layout.overlay, markerStyle]}>
          <FaultMarker
            measurement={measurement}
            frame={track.frames[playback.frameIndex]}
            handedness={track.handedness}
            pictureLayout={getPictureLayout(playback.frameIndex)}
            viewport={viewport}
            hasLabel={hasValueLabel}
          />
        </Animated.View>
      )}
      <Animated.View
        style={[layout.overlay, styles.placeholder, placeholderStyle]}>
        {placeholder}
      </Animated.View>
    </>
  );
}
