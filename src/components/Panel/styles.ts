import {StyleSheet} from 'react-native';

import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  surface: {overflow: 'hidden', backgroundColor: colors.surfaceHigh},
  padded: {padding: spacing.large},
  border: {borderWidth: 1, borderColor: colors.panelBorder},
});
