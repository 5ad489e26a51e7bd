import {StyleSheet} from 'react-native';

import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.surfaceLow,
  },
  label: {alignSelf: 'center', maxWidth: '90%', marginBottom: spacing.medium},
});
