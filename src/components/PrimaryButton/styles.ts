import {StyleSheet} from 'react-native';

import {colors, radii, shadows} from 'theme';

export const styles = StyleSheet.create({
  enabled: {backgroundColor: colors.accentFill, boxShadow: shadows.accentGlow},
  gradient: {borderRadius: radii.card, overflow: 'hidden'},
  border: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
});
