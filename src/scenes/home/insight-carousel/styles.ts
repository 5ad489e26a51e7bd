import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const CARD_WIDTH = 228;
export const CARD_GAP = spacing.small;

export const styles = StyleSheet.create({
  pager: {marginHorizontal: -spacing.large},
  pages: {flexGrow: 1, gap: CARD_GAP, paddingHorizontal: spacing.large},
  page: {flexGrow: 1, width: CARD_WIDTH},
  dots: {flexDirection: 'row', justifyContent: 'center', gap: 6, marginTop: 10},
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.contentTertiary,
  },
  activeDot: {width: 18, backgroundColor: colors.contentPrimary},
  touchable: {flexGrow: 1},
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.extraSmall,
    paddingTop: 15,
    paddingBottom: 13,
    paddingHorizontal: spacing.large,
  },
  tint: {opacity: 0.7},
  improvedContent: {
    flexGrow: 1,
    minHeight: 72,
    flexDirection: 'row',
    gap: spacing.medium,
  },
  improvedText: {flexShrink: 1, justifyContent: 'flex-end'},
  deltaRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.small,
  },
  sparkline: {flex: 1, minWidth: 32, marginBottom: 6},
});
