import {StyleSheet} from 'react-native';

import {fontFamilies, spacing} from 'theme';

export const styles = StyleSheet.create({
  list: {gap: spacing.medium, marginBottom: spacing.extraSmall},
  compactList: {gap: 6},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium},
  label: {flex: 1, fontFamily: fontFamilies.bold},
});
