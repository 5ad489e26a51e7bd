import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {layout, type ColorName} from 'theme';

import {styles} from './styles';

interface Props {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function Overline({
  label,
  icon,
  color = 'contentSecondary',
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="overlineText" color={color} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}
