import {StyleSheet} from 'react-native';

import {colors, radii, shadows} from 'theme';

export const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentContainer,
    boxShadow: shadows.header,
  },
});
