import {StyleSheet} from 'react-native';

import {colors, MINIMUM_TOUCH_SIZE, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {paddingTop: 0, paddingHorizontal: 0},
  preview: {
    flex: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
    backgroundColor: colors.surfaceHigh,
  },
  overlay: {
    flex: 1,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.large,
  },
  dimmed: {backgroundColor: colors.overlayOutline},
  statusBarFade: {height: 110, opacity: 0.6},
  topBar: {marginTop: spacing.small},
  title: {
    flex: 1,
    alignItems: 'center',
    marginRight: MINIMUM_TOUCH_SIZE + spacing.small,
  },
  label: {maxWidth: '100%'},
  warningLabel: {backgroundColor: colors.accentFill},
});
