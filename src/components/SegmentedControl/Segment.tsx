import type {ReactElement} from 'react';
import Animated from 'react-native-reanimated';

import {useSelectionStyle} from 'components/hooks/useSelectionStyle';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {layout} from 'theme';

import {highlightStyles, styles, widthStyles} from './styles';

export type SegmentTone = 'accent' | 'neutral';

export interface SegmentContent {
  label: string;
  icon?: IconName;
}

interface Props extends SegmentContent {
  tone: SegmentTone;
  isSelected: boolean;
  onPress(): void;
}

export function Segment({
  label,
  icon,
  tone,
  isSelected,
  onPress,
}: Props): ReactElement {
  const selectionStyle = useSelectionStyle(isSelected);
  const color = isSelected ? 'contentPrimary' : 'contentSecondary';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, widthStyles[tone]]}>
      <Animated.View
        style={[layout.overlay, highlightStyles[tone], selectionStyle]}
      />
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant="controlLabel"
        color={color}
        align="center"
        style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}
