import {StyleSheet} from 'react-native';

import {colors, radii, shadows, spacing} from 'theme';

export const styles = StyleSheet.create({
  screen: {paddingTop: spacing.extraSmall, paddingBottom: spacing.small},
  glow: {flex: 1, borderRadius: radii.panel, boxShadow: shadows.header},
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.paywallBorder,
    backgroundColor: colors.surfaceLow,
  },
  content: {
    flexGrow: 1,
    gap: spacing.large,
    padding: 20,
    paddingBottom: spacing.extraSmall,
  },
  compactContent: {gap: spacing.medium},
  plans: {gap: spacing.small},
  closeButton: {
    position: 'absolute',
    top: spacing.medium,
    right: spacing.medium,
  },
});
