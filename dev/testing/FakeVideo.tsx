import {useImperativeHandle, useRef, type ReactElement, type Ref} from 'react';
import {View} from 'react-native';
import type {ReactVideoProps, VideoRef} from 'react-native-video';

interface FakeVideoProps extends ReactVideoProps {
  ref?: Ref<Pick<VideoRef, 'seek' | 'getCurrentPosition'>>;
}

/**
 * Replaces react-native-video in Jest. A test finds it by the test ID `video`,
 * reads its props and fires its events. The extra prop `positionSeconds` is a ref
 * to the playback position. A seek ends when the test fires `seek`.
 */
export function FakeVideo({ref, ...props}: FakeVideoProps): ReactElement {
  const positionSeconds = useRef(0);

  useImperativeHandle(ref, () => ({
    seek: timeSeconds => {
      positionSeconds.current = timeSeconds;
    },
    getCurrentPosition: async () => positionSeconds.current,
  }));

  return <View testID="video" {...{...props, positionSeconds}} />;
}
