import {StyleSheet} from 'react-native';

import {colors, radii} from 'theme';

export const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  outlined: {borderWidth: 1, borderColor: colors.controlBorder},
  toggle: {
    minWidth: 68,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceHigh,
  },
  activeToggle: {
    borderColor: colors.contentPrimary,
    backgroundColor: colors.trackFill,
  },
});
