import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {layout, radii} from 'theme';

import {styles} from './styles';

interface Props extends ViewProps {
  size?: 'panel' | 'card';
  isPadded?: boolean;
}

/** A rounded surface that clips its children. The border is drawn over them, so media reaches the edge. */
export function Panel({
  size = 'panel',
  isPadded = true,
  style,
  children,
  ...viewProps
}: Props): ReactElement {
  const radiusStyle = {borderRadius: radii[size]};
  return (
    <View
      style={[styles.surface, radiusStyle, isPadded && styles.padded, style]}
      {...viewProps}>
      {children}
      <View style={[layout.overlay, styles.border, radiusStyle]} />
    </View>
  );
}
