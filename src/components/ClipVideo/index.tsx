import {useMemo, type ReactElement, type Ref} from 'react';
import {StyleSheet} from 'react-native';
import Video, {
  type ReactVideoProps,
  type ReactVideoSource,
  type VideoRef,
} from 'react-native-video';

import type {AssetId} from 'services/assetResolver';

export type VideoUri = string | AssetId;

interface Props extends Omit<ReactVideoProps, 'source' | 'style'> {
  ref?: Ref<VideoRef>;
  uri: VideoUri;
}

/** A silent video that covers its parent and leaves other apps' audio playing. */
export function ClipVideo({uri, ...videoProps}: Props): ReactElement {
  // The library accepts an asset ID, but types it as the `require` function.
  const source = useMemo(() => ({uri}) as ReactVideoSource, [uri]);
  return (
    <Video
      source={source}
      muted
      disableFocus
      mixWithOthers="mix"
      allowsExternalPlayback={false}
      preventsDisplaySleepDuringVideoPlayback={false}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
      {...videoProps}
    />
  );
}
