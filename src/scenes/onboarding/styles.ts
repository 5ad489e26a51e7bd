import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {gap: 0, paddingTop: 0},
  hero: {
    flexGrow: 1,
    minHeight: 220,
    alignItems: 'center',
    marginHorizontal: -spacing.large,
  },
  heroImage: {position: 'absolute', top: 0, bottom: 0},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: spacing.small,
  },
  question: {gap: spacing.small, marginTop: spacing.extraLarge},
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    marginTop: 18,
    marginBottom: spacing.small,
  },
});
