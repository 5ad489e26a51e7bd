import {StyleSheet} from 'react-native';

import {colors, radii, shadows, spacing} from 'theme';

export const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.surfaceLow,
    boxShadow: shadows.header,
  },
  title: {
    flexShrink: 1,
    marginHorizontal: spacing.small,
    marginVertical: spacing.extraSmall,
  },
  leftControl: {position: 'absolute', left: 0, paddingLeft: spacing.small},
  rightControl: {position: 'absolute', right: 0, paddingRight: 6},
});
