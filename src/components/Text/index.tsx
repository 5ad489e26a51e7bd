import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps, type TextStyle} from 'react-native';

import {colors, typography, type ColorName, type TextVariant} from 'theme';

/** Enlarged text stops growing at this size, so that headings and scores still fit. */
const MAX_SCALED_FONT_SIZE = 30;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'bodyMedium',
  color = 'contentPrimary',
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const {fontSize} = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / fontSize)}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
