import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    paddingTop: spacing.extraSmall,
    paddingHorizontal: spacing.large,
  },
  content: {
    flexGrow: 1,
    gap: spacing.medium,
    paddingVertical: spacing.medium,
    paddingHorizontal: spacing.large,
  },
  topFade: {height: spacing.medium},
  bottomFade: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    pointerEvents: 'none',
  },
  footer: {
    gap: spacing.small,
    paddingBottom: spacing.small,
    paddingHorizontal: spacing.large,
  },
});
