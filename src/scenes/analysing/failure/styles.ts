import {StyleSheet} from 'react-native';

import {colors, MINIMUM_TOUCH_SIZE, radii, spacing} from 'theme';

const ICON_RING_SIZE = 76;

export const styles = StyleSheet.create({
  card: {flexGrow: 1},
  preview: {flexGrow: 8, minHeight: 110, backgroundColor: colors.surfaceLow},
  previewLabel: {alignSelf: 'flex-start', margin: spacing.medium},
  iconRing: {
    width: ICON_RING_SIZE,
    height: ICON_RING_SIZE,
    marginTop: -ICON_RING_SIZE / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceHigh,
  },
  body: {
    flexGrow: 1,
    gap: 20,
    paddingTop: 14,
    paddingHorizontal: 20,
    paddingBottom: 20,
  },
  explanation: {gap: spacing.small},
  strokeOptions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.small,
  },
  strokeOption: {
    minHeight: MINIMUM_TOUCH_SIZE,
    backgroundColor: colors.controlFill,
  },
});
