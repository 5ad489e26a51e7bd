import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {layout} from 'theme';

import {styles} from './styles';

interface Props {
  isSelected: boolean;
}

export function RadioMark({isSelected}: Props): ReactElement {
  if (!isSelected) {
    return <Icon name="radiobox-blank" color="contentTertiary" />;
  }
  return (
    <View style={[layout.center, styles.selected]}>
      <Icon name="check-bold" size={14} />
    </View>
  );
}
