import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  badge: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.small,
    paddingRight: 10,
    borderRadius: radii.full,
    backgroundColor: colors.negativeDeltaContainer,
  },
  positive: {backgroundColor: colors.positiveContainer},
});
