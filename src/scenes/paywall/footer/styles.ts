import {StyleSheet} from 'react-native';

import {MINIMUM_TOUCH_SIZE, spacing, typography} from 'theme';

import {CARD_PADDING} from '../styles';

const PRICE_TERMS_HEIGHT = 3 * typography.captionText.lineHeight;

export const styles = StyleSheet.create({
  footer: {paddingHorizontal: CARD_PADDING},
  status: {
    // Keeps the plans from moving when the prices have loaded.
    minHeight: PRICE_TERMS_HEIGHT,
    justifyContent: 'center',
    gap: spacing.small,
    marginVertical: 14,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: spacing.extraSmall,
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
