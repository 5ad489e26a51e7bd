import {StyleSheet} from 'react-native';

import {colors, radii} from 'theme';

export const styles = StyleSheet.create({
  selected: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
});
