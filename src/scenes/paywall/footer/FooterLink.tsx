import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native-paper';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {layout, type ColorName} from 'theme';

import {styles} from './styles';

interface Props {
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress(): void;
}

export function FooterLink({
  label,
  color = 'contentSecondary',
  isDisabled = false,
  isLoading = false,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      style={[layout.center, styles.link]}
      onPress={onPress}>
      <Text
        variant="controlLabel"
        color={color}
        style={[
          isDisabled && styles.disabledLabel,
          isLoading && styles.hiddenLabel,
        ]}>
        {label}
      </Text>
      {isLoading && <ActivityIndicator size={20} style={layout.overlay} />}
    </Touchable>
  );
}
