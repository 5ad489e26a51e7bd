import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import {colors, layout, MINIMUM_TOUCH_SIZE, type ColorName} from 'theme';

interface Props {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  size?: number;
  iconSize?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  size = MINIMUM_TOUCH_SIZE,
  iconSize = 24,
  color,
  backgroundColor,
  isDisabled = false,
  style,
  onPress,
}: Props): ReactElement {
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: backgroundColor && colors[backgroundColor],
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[layout.center, circleStyle, style]}>
      <Icon
        name={icon}
        size={iconSize}
        color={isDisabled ? 'contentTertiary' : color}
      />
    </Touchable>
  );
}
