import {DarkTheme, type Theme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, type MD3Theme} from 'react-native-paper';

import {colors} from './colors';
import {fontFamilies} from './typography';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: {
      fontFamily: fontFamilies.semiBold,
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accentText,
    background: colors.screenBackground,
    surface: colors.surfaceHigh,
    surfaceVariant: colors.trackFill,
    onSurface: colors.contentPrimary,
    onSurfaceVariant: colors.contentSecondary,
    inverseSurface: colors.trackFill,
    inverseOnSurface: colors.contentPrimary,
    outlineVariant: colors.panelBorder,
    backdrop: colors.scrim,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.screenBackground},
};
