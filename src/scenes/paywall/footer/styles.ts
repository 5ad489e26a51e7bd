import {StyleSheet} from 'react-native';

import {MINIMUM_TOUCH_SIZE, spacing, typography} from 'theme';

const PRICE_TERMS_HEIGHT = 3 * typography.captionText.lineHeight;

export const styles = StyleSheet.create({
  status: {
    // Keeps the plans from moving when the prices have loaded.
    minHeight: PRICE_TERMS_HEIGHT,
    justifyContent: 'center',
    gap: spacing.medium,
    marginBottom: spacing.medium,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.extraSmall,
    marginHorizontal: -spacing.small,
  },
  link: {
    flexGrow: 1,
    minWidth: MINIMUM_TOUCH_SIZE,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: spacing.extraSmall,
  },
  disabledLabel: {opacity: 0.4},
  hiddenLabel: {opacity: 0},
});
