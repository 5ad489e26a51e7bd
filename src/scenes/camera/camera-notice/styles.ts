import {StyleSheet} from 'react-native';

import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    padding: spacing.small,
    backgroundColor: colors.surfaceLow,
  },
});
