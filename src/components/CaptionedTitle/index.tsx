import type {ReactElement} from 'react';
import {
  View,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import {Text} from 'components/Text';
import {layout, type ColorName} from 'theme';

interface Props {
  title: string;
  caption?: string;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  style?: StyleProp<ViewStyle>;
}

export function CaptionedTitle({
  title,
  caption,
  color,
  align,
  style = layout.shrink,
}: Props): ReactElement {
  return (
    <View style={style}>
      <Text variant="rowTitle" color={color} align={align}>
        {title}
      </Text>
      {caption && (
        <Text variant="captionText" color="contentSecondary" align={align}>
          {caption}
        </Text>
      )}
    </View>
  );
}
