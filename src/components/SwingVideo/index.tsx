import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {useLayoutSize} from 'components/hooks/useLayoutSize';

import {CroppedPlayer, type PlayerProps} from './CroppedPlayer';
import {styles} from './styles';

interface Props extends PlayerProps {
  style?: StyleProp<ViewStyle>;
}

/**
 * Shows a clip cropped to the player, with the pose overlay on the body. It mounts
 * no video player on a covered screen, as Android has only a few decoders.
 */
export function SwingVideo({style, ...playerProps}: Props): ReactElement {
  const isFocused = useIsFocused();
  const [viewport, handleLayout] = useLayoutSize();
  return (
    <View
      testID="swing-video"
      onLayout={handleLayout}
      style={[styles.viewport, style]}>
      {isFocused ? (
        <CroppedPlayer
          key={playerProps.videoUri}
          viewport={viewport}
          {...playerProps}
        />
      ) : (
        playerProps.placeholder
      )}
    </View>
  );
}
