import {useMemo, useState, type ReactElement} from 'react';

import type {VideoUri} from 'components/ClipVideo';
import {SwingPoster, type SwingPosterProps} from 'components/SwingPoster';
import {SwingVideo} from 'components/SwingVideo';
import type {StrokeRating} from 'features/analysis';
import {computeCropBounds, createFixedFraming} from 'features/framing';
import {computeLoopRange, sliceFrames} from 'features/playback';
import {layout} from 'theme';

interface Props extends SwingPosterProps {
  rating: StrokeRating;
  videoUri: VideoUri | null;
  isPlaying: boolean;
}

/** Loops the swing around contact. It shows the poster whenever it cannot play. */
export function SwingLoop({
  videoUri,
  isPlaying,
  ...posterProps
}: Props): ReactElement {
  return isPlaying && videoUri !== null ? (
    <LoopingVideo {...posterProps} videoUri={videoUri} />
  ) : (
    <SwingPoster {...posterProps} />
  );
}

interface LoopingVideoProps extends SwingPosterProps {
  rating: StrokeRating;
  videoUri: VideoUri;
}

function LoopingVideo({
  videoUri,
  style,
  ...posterProps
}: LoopingVideoProps): ReactElement {
  const {rating, hasOverlay = true, isMirrored} = posterProps;
  const [playback, setPlayback] = useState({frameIndex: 0, rate: 1});
  const {track, framing} = useMemo(() => {
    const {pictureSize} = rating;
    const {loopStartMs, loopEndMs} = computeLoopRange(rating);
    const frames = sliceFrames(rating.frames, loopStartMs, loopEndMs);
    const bounds = computeCropBounds(frames, pictureSize);
    return {
      track: {...rating, frames},
      framing: createFixedFraming(bounds, pictureSize),
    };
  }, [rating]);

  return (
    <SwingVideo
      videoUri={videoUri}
      track={track}
      framing={framing}
      playback={playback}
      overlay={hasOverlay ? 'compact' : 'none'}
      isMirrored={isMirrored}
      placeholder={<SwingPoster {...posterProps} style={layout.fill} />}
      onEnd={() => setPlayback({...playback})}
      style={style}
    />
  );
}
