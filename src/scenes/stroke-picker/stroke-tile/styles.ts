import {StyleSheet} from 'react-native';

import {colors, radii, shadows, spacing} from 'theme';

export const styles = StyleSheet.create({
  tile: {flexGrow: 1},
  preview: {
    flexGrow: 1,
    minHeight: 76,
    overflow: 'hidden',
    backgroundColor: colors.surfaceLow,
  },
  sheet: {position: 'absolute'},
  labelBar: {
    minHeight: 36,
    justifyContent: 'center',
    paddingVertical: spacing.extraSmall,
    paddingLeft: spacing.medium,
    paddingRight: spacing.extraSmall,
  },
  selectedLabelBar: {backgroundColor: colors.accentFill},
  selectedBorder: {
    alignItems: 'flex-end',
    padding: 6,
    borderRadius: radii.card,
    borderWidth: 2.5,
    borderColor: colors.accentFill,
    boxShadow: shadows.header,
  },
});
