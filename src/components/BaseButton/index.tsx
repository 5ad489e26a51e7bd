import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors, layout} from 'theme';

import {styles} from './styles';

export interface ButtonProps {
  label: string;
  /** Quieter text after the label. */
  caption?: string;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

interface Props extends ButtonProps {
  background?: ReactNode;
}

/** The layout and behaviour common to `PrimaryButton` and `SecondaryButton`. */
export function BaseButton({
  label,
  caption,
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  background,
  style,
  onPress,
}: Props): ReactElement {
  const color = isDisabled ? 'contentTertiary' : 'contentPrimary';
  return (
    <Touchable
      aria-label={caption ? `${label}, ${caption}` : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        style,
        isDisabled && styles.disabled,
      ]}>
      {background}
      {isLoading && <ActivityIndicator size={20} color={colors[color]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 20 : 22} color={color} />
      )}
      <Text
        variant={isCompact ? 'controlLabel' : 'buttonLabel'}
        color={color}
        align="center"
        style={layout.shrink}>
        {label}
        {caption && (
          <Text
            variant="captionText"
            color="contentSecondary">{` · ${caption}`}</Text>
        )}
      </Text>
    </Touchable>
  );
}
