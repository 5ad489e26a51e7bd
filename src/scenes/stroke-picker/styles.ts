import {StyleSheet} from 'react-native';

import {colors, MINIMUM_TOUCH_SIZE, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  grid: {flexGrow: 1, gap: spacing.small},
  row: {flexGrow: 1, flexDirection: 'row', gap: spacing.small},
  overheadRow: {flexGrow: 1.6},
  armRow: {paddingLeft: spacing.small},
  armText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
  },
  switchButton: {
    minHeight: MINIMUM_TOUCH_SIZE,
    gap: spacing.extraSmall,
    paddingLeft: spacing.medium,
    paddingRight: spacing.large,
    borderRadius: radii.full,
    backgroundColor: colors.controlFill,
  },
});
