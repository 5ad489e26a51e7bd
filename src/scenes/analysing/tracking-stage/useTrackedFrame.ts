import {useMemo, useState} from 'react';

import type {PoseTrack} from 'components/PoseOverlay/posePaths';
import {selectAnalysisProgress, useAppSelector} from 'data';
import {
  computePlayerBounds,
  type AnalysisProgress,
  type Bounds,
} from 'features/analysis';
import {
  computeCoverScale,
  computeCropBounds,
  containsBounds,
  createFixedFraming,
  positionPicture,
  type Framing,
} from 'features/framing';
import type {Handedness} from 'features/strokes';

/** Each shown frame costs a seek, which competes with the analysis for the decoder. */
const SHOWN_FRAME_INTERVAL = 4;

/** Leaves room for the swing, so that the crop rarely has to move. */
const CROP_MARGIN_FRACTION = 0.24;

const PICTURE_CENTER = {x: 0.5, y: 0.5};
const PORTRAIT_SIZE = {width: 9, height: 16};

/** Returns a recently tracked frame of the running analysis, and a crop around its player. */
export function useTrackedFrame(handedness: Handedness): {
  track: PoseTrack;
  framing: Framing;
} {
  const progress = useAppSelector(selectAnalysisProgress, isUpdateRedundant);
  const frame = progress?.frame;
  const pictureSize = progress?.pictureSize ?? PORTRAIT_SIZE;
  const frames = useMemo(() => (frame ? [frame] : []), [frame]);

  const [crop, setCrop] = useState<Bounds | null>(null);
  const [croppedFrames, setCroppedFrames] = useState<typeof frames>([]);
  if (frame && frames !== croppedFrames) {
    setCroppedFrames(frames);
    if (!crop || !containsBounds(crop, computePlayerBounds(frames))) {
      setCrop(computeCropBounds(frames, pictureSize, CROP_MARGIN_FRACTION));
    }
  }

  const coverFraming: Framing = viewport => {
    const scale = computeCoverScale(pictureSize, viewport);
    return positionPicture(PICTURE_CENTER, scale, pictureSize, viewport);
  };
  return {
    track: {frames, pictureSize, handedness},
    framing: crop ? createFixedFraming(crop, pictureSize) : coverFraming,
  };
}

function isUpdateRedundant(
  shown: AnalysisProgress | null,
  next: AnalysisProgress | null,
): boolean {
  if (!shown?.frame || !next) {
    return shown === next;
  }
  const frameCount = next.processedFrameCount - shown.processedFrameCount;
  return !next.frame || frameCount < SHOWN_FRAME_INTERVAL;
}
