import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {layout} from 'theme';

import {styles} from './styles';

/** Small enough to hide behind the rounded corners of the closed row. */
const CLOSED_SCALE = 0.7;

/** The action has a fixed width. */
const MAX_FONT_SCALE = 1.4;

interface Props {
  label: string;
  isOpen: boolean;
  /** 0 while the row is closed, 1 when it is open. */
  swipeProgress: SharedValue<number>;
  onPress(): void;
}

export function DeleteAction({
  label,
  isOpen,
  swipeProgress,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const revealStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: interpolate(
          swipeProgress.get(),
          [0, 1],
          [CLOSED_SCALE, 1],
          'clamp',
        ),
      },
    ],
  }));
  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[styles.actionContainer, revealStyle]}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[layout.center, styles.deleteAction]}>
        <Icon name="trash-can-outline" size={24} />
        <Text variant="chipLabel" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('common.delete')}
        </Text>
      </Touchable>
    </Animated.View>
  );
}
