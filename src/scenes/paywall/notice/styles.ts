import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
  },
  filled: {
    justifyContent: 'flex-start',
    paddingVertical: spacing.small,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.segment,
    backgroundColor: colors.controlFill,
  },
});
