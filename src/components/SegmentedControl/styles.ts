import {StyleSheet} from 'react-native';

import {colors, MINIMUM_TOUCH_SIZE, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceLow,
  },
  segment: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.extraSmall,
  },
});

/** Accent segments are equally wide; neutral segments follow their labels. */
export const widthStyles = StyleSheet.create({
  accent: {flex: 1},
  neutral: {flexGrow: 1},
});

export const highlightStyles = StyleSheet.create({
  accent: {borderRadius: radii.segment, backgroundColor: colors.accentFill},
  neutral: {
    borderRadius: radii.segment,
    borderWidth: 1.5,
    borderColor: colors.contentPrimary,
    backgroundColor: colors.trackFill,
  },
});
