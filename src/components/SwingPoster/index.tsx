import type {ReactElement} from 'react';
import {
  Image,
  View,
  type ImageSourcePropType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';

import {useLayoutSize} from 'components/hooks/useLayoutSize';
import {PoseOverlay} from 'components/PoseOverlay';
import {
  computePosePaths,
  EMPTY_POSE_PATHS,
} from 'components/PoseOverlay/posePaths';
import type {StrokeRating} from 'features/analysis';
import {computePosterLayout} from 'features/framing';
import {layout} from 'theme';

import {styles} from './styles';

export interface SwingPosterProps {
  /** Null shows the still without a skeleton. */
  rating: StrokeRating | null;
  /** The contact frame inside `computePosterBounds(rating)`. Null shows the skeleton alone. */
  posterSource: ImageSourcePropType | null;
  hasOverlay?: boolean;
  isMirrored?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows the contact frame with its skeleton, without a video player. */
export function SwingPoster({
  rating,
  posterSource,
  hasOverlay = true,
  isMirrored = false,
  style,
}: SwingPosterProps): ReactElement {
  const [viewport, handleLayout] = useLayoutSize();
  const posePaths =
    rating && hasOverlay
      ? computePosePaths(
          rating,
          rating.keyFrameIndexes.contact,
          computePosterLayout(rating, viewport),
        )
      : EMPTY_POSE_PATHS;
  const paths = useDerivedValue(() => posePaths);

  return (
    <View
      testID="swing-poster"
      onLayout={handleLayout}
      style={[styles.viewport, isMirrored && layout.mirrored, style]}>
      {posterSource !== null && (
        <Image source={posterSource} resizeMode="cover" style={styles.image} />
      )}
      <PoseOverlay paths={paths} isCompact />
    </View>
  );
}
