import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  panel: {flexGrow: 1},
  video: {flexGrow: 3, minHeight: 272, maxHeight: 440},
  label: {alignSelf: 'flex-start', margin: spacing.medium},
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.extraLarge,
  },
});
