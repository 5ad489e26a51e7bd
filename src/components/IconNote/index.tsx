import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {layout} from 'theme';

interface Props {
  icon: IconName;
  label: string;
}

export function IconNote({icon, label}: Props): ReactElement {
  return (
    <View style={[layout.row, layout.center]}>
      <Icon name={icon} size={20} />
      <Text variant="controlLabel" style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}
