import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from 'features/analysis';

/** Returns a view's size (0 × 0 before the first layout) and its `onLayout` handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const handleLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    setSize({width, height});
  }, []);
  return [size, handleLayout];
}
