import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {layout} from 'theme';

import {styles} from './styles';

interface Props {
  icon: IconName;
  size?: number;
}

export function StatusIcon({icon, size = 64}: Props): ReactElement {
  return (
    <View style={[layout.center, styles.circle, {width: size, height: size}]}>
      <Icon name={icon} size={Math.round(size * 0.47)} />
    </View>
  );
}
