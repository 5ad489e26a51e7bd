import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {gap: spacing.small},
  topSection: {marginBottom: spacing.extraSmall},
});
