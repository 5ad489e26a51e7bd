import {StyleSheet} from 'react-native';

import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  row: {minHeight: 56, flexDirection: 'row'},
  icon: {width: 50, paddingLeft: spacing.extraSmall},
  content: {
    flex: 1,
    paddingVertical: spacing.small,
    paddingRight: spacing.large,
  },
  captioned: {paddingVertical: spacing.small},
  divider: {borderTopWidth: 1, borderColor: colors.panelBorder},
});
