import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  emptyCard: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: 6,
    paddingRight: spacing.medium,
  },
  thumbnail: {
    width: 56,
    height: 48,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceLow,
  },
  card: {minHeight: 124, flexDirection: 'row'},
  video: {width: '38%', backgroundColor: colors.surfaceLow},
  details: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.small,
    paddingVertical: spacing.medium,
    paddingHorizontal: spacing.large,
  },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wrappingRow: {flexWrap: 'wrap'},
  chevron: {marginRight: -spacing.extraSmall},
  sparkline: {flexShrink: 1, width: 68, height: 34, marginHorizontal: 6},
});
