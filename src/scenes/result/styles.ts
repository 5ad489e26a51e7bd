import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {gap: spacing.small},
  hero: {flexGrow: 1, flexDirection: 'row'},
  reviewButtons: {flexDirection: 'row', gap: spacing.small},
  reviewButton: {flexGrow: 1, maxWidth: '50%'},
  compareButton: {flexGrow: 1, flexShrink: 1},
});
