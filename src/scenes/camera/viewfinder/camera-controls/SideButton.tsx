import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {layout} from 'theme';

import {styles} from './styles';

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function SideButton({
  icon,
  label,
  value,
  isDisabled = false,
  onPress,
}: Props): ReactElement {
  const color = isDisabled ? 'contentTertiary' : 'contentPrimary';
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.sideButton}>
      <View style={[layout.center, styles.sideButtonFace]}>
        <Icon name={icon} size={20} color={color} />
        {value && (
          <Text variant="controlLabel" color={color}>
            {value}
          </Text>
        )}
      </View>
      <Text variant="captionText" color="contentSecondary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}
