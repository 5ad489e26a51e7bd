import {useEffect, useRef} from 'react';
import type {ViewStyle} from 'react-native';
import {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import {
  computePosePaths,
  EMPTY_POSE_PATHS,
  type PosePaths,
  type PoseTrack,
} from 'components/PoseOverlay/posePaths';
import type {FrameKeypoints} from 'features/analysis';
import type {PictureLayout} from 'features/framing';

interface FrameScene {
  pictureStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  paths: DerivedValue<PosePaths>;
  drawnFrameIndex: DerivedValue<number>;
  drawFrame(frames: FrameKeypoints[], frameIndex: number): void;
}

/** Keeps crop and overlay in one shared value, so that they change together and without a render. */
export function useFrameScene(
  track: PoseTrack,
  getPictureLayout: (frameIndex: number) => PictureLayout,
): FrameScene {
  const drawnFrameRef = useRef<[FrameKeypoints[], number]>([[], 0]);
  const scene = useSharedValue({
    frameIndex: 0,
    layout: getPictureLayout(0),
    paths: EMPTY_POSE_PATHS,
  });

  function drawFrame(frames: FrameKeypoints[], frameIndex: number): void {
    drawnFrameRef.current = [frames, frameIndex];
    const layout = getPictureLayout(frameIndex);
    const paths = computePosePaths({...track, frames}, frameIndex, layout);
    scene.set({frameIndex, layout, paths});
  }

  // A render may have changed the viewport or the framing.
  useEffect(() => drawFrame(...drawnFrameRef.current));

  const pictureStyle = useAnimatedStyle<ViewStyle>(() => {
    const {x, y, width, height, isMirrored} = scene.get().layout;
    return {
      width,
      height,
      transform: [
        {translateX: x},
        {translateY: y},
        {scaleX: isMirrored ? -1 : 1},
      ],
    };
  });
  return {
    pictureStyle,
    paths: useDerivedValue(() => scene.get().paths),
    drawnFrameIndex: useDerivedValue(() => scene.get().frameIndex),
    drawFrame,
  };
}
