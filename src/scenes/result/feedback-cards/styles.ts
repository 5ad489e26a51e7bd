import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  card: {gap: spacing.extraSmall, paddingVertical: 14},
  accentBorder: {
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
  rangeBar: {minHeight: 41, marginTop: spacing.small},
});
