import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import {PREVIEW_SHEET_LAYOUT} from 'assets/references';
import {useLayoutSize} from 'components/hooks/useLayoutSize';
import type {AssetId} from 'services/assetResolver';
import {layout} from 'theme';

import {styles} from './styles';

const {columnCount, rowCount} = PREVIEW_SHEET_LAYOUT;

/** A wide tile crops the square cell. This share of the excess comes off the top, the rest off the legs. */
const TOP_CROP_FRACTION = 0.25;

interface Props {
  sheet: AssetId;
  frameIndex: DerivedValue<number>;
  isMirrored: boolean;
}

/** Covers its parent with a sprite sheet animation. Seven video players would exceed Android's decoder limit. */
export function SpriteLoop({
  sheet,
  frameIndex,
  isMirrored,
}: Props): ReactElement {
  const [{width, height}, handleLayout] = useLayoutSize();
  const cellSize = Math.ceil(Math.max(width, height));
  const cropLeft = (cellSize - width) / 2;
  const cropTop = (cellSize - height) * TOP_CROP_FRACTION;

  const frameStyle = useAnimatedStyle(() => {
    const columnIndex = frameIndex.get() % columnCount;
    const rowIndex = Math.floor(frameIndex.get() / columnCount);
    return {
      transform: [
        {translateX: -columnIndex * cellSize - cropLeft},
        {translateY: -rowIndex * cellSize - cropTop},
      ],
    };
  });

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[layout.overlay, isMirrored && layout.mirrored]}>
      <Animated.View style={[styles.sheet, frameStyle]}>
        <Image
          source={sheet}
          resizeMode="stretch"
          style={{width: columnCount * cellSize, height: rowCount * cellSize}}
        />
      </Animated.View>
    </View>
  );
}
