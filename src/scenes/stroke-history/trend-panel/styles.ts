import {StyleSheet} from 'react-native';

import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  panel: {gap: spacing.extraSmall, paddingBottom: spacing.medium},
  summary: {flexDirection: 'row', flexWrap: 'wrap'},
  divider: {
    width: 1,
    marginVertical: 9,
    marginHorizontal: spacing.large,
    backgroundColor: colors.controlBorder,
  },
  count: {marginLeft: 'auto'},
});
