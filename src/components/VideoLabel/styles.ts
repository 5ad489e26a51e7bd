import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.extraSmall,
    paddingVertical: 5,
    paddingHorizontal: 10,
    borderRadius: radii.card,
    backgroundColor: colors.videoLabelFill,
  },
  large: {paddingVertical: 7, paddingHorizontal: 15},
});
