import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  option: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.small,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.surfaceHigh,
  },
  compactOption: {
    minHeight: 64,
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
  },
  selection: {
    position: 'absolute',
    inset: -1,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.accentFill,
    backgroundColor: colors.selectedPlanFill,
  },
  price: {maxWidth: '45%', alignItems: 'flex-end'},
  missingPrice: {maxWidth: '36%'},
  priceSkeleton: {
    width: 72,
    height: 20,
    marginVertical: spacing.extraSmall,
    borderRadius: radii.full,
    backgroundColor: colors.trackFill,
  },
});
