import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {layout} from 'theme';

import {styles} from './styles';

interface Props {
  label: string;
  icon?: IconName;
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function VideoLabel({
  label,
  icon,
  isLarge = false,
  style,
}: Props): ReactElement {
  return (
    <View style={[styles.label, isLarge && styles.large, style]}>
      {icon && <Icon name={icon} size={16} />}
      <Text
        variant={isLarge ? 'controlLabel' : 'chipLabel'}
        align="center"
        style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}
