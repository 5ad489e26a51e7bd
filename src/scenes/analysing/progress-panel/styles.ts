import {StyleSheet} from 'react-native';

import {colors, spacing} from 'theme';

export const styles = StyleSheet.create({
  panel: {gap: spacing.large, padding: 20},
  bar: {height: 8, borderRadius: 4, overflow: 'hidden'},
  track: {backgroundColor: colors.trackFill},
  details: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.extraSmall,
  },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.extraSmall,
  },
});
