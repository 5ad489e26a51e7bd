import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  signature: {paddingVertical: spacing.medium},
  topic: {gap: 6},
  licensesTitle: {margin: spacing.large, marginBottom: 0},
  licenseDetails: {gap: spacing.medium, padding: spacing.large, paddingTop: 0},
});
