import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  wrapper: {paddingTop: 60},
  snackbar: {
    marginHorizontal: spacing.large,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
});
