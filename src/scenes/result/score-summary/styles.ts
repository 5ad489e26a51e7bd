import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const GAUGE_SIZE = 116;

export const styles = StyleSheet.create({
  column: {
    width: 144,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.small,
    paddingVertical: spacing.medium,
    paddingHorizontal: spacing.small,
  },
  gauge: {
    width: GAUGE_SIZE,
    height: GAUGE_SIZE,
    paddingTop: spacing.extraSmall,
  },
  threeDigitScore: {fontSize: 42},
  scaleCaption: {marginTop: -6},
  bestBadge: {
    minHeight: 32,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.extraSmall,
    paddingHorizontal: 10,
    borderRadius: radii.card,
    backgroundColor: colors.bestScoreColor,
  },
  divider: {width: 104, height: 1, backgroundColor: colors.panelBorder},
  delta: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
