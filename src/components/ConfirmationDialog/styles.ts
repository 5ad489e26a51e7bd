import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  modal: {padding: spacing.extraLarge},
  content: {gap: spacing.small, padding: spacing.extraLarge},
  message: {marginBottom: spacing.medium},
});
