import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  armPanel: {gap: spacing.medium},
  languagePanel: {paddingTop: spacing.large, paddingBottom: spacing.extraSmall},
  languageTitle: {
    marginBottom: spacing.extraSmall,
    marginHorizontal: spacing.large,
  },
  languageRow: {minHeight: 48},
  signature: {marginTop: 'auto', paddingTop: spacing.medium},
});
