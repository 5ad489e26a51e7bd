import {StyleSheet} from 'react-native';

import {colors, spacing} from 'theme';

export const MIN_NOTE_HEIGHT = 68;

export const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.small,
    paddingHorizontal: spacing.large,
    borderTopWidth: 1,
    borderColor: colors.panelBorder,
  },
});
