import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.extraLarge,
  },
  iconRing: {
    alignSelf: 'center',
    marginBottom: spacing.large,
    padding: 19,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.accentContainer,
  },
  children: {marginTop: spacing.large},
});
