import {StyleSheet} from 'react-native';

import {colors} from './colors';

export const MINIMUM_TOUCH_SIZE = 44;

export const spacing = {
  extraSmall: 4,
  small: 8,
  medium: 12,
  large: 16,
  extraLarge: 24,
} as const;

export const radii = {
  panel: 24,
  card: 18,
  segment: 14,
  thumbnail: 12,
  full: 999,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  header: `0 0 14px ${colors.accentShadow}`,
  accentGlow: `0 4px 20px ${colors.accentShadow}`,
} as const;

export const layout = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.screenBackground},
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  center: {alignItems: 'center', justifyContent: 'center'},
  mirrored: {transform: [{scaleX: -1}]},
  /** Covers the parent and lets touches through. */
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
