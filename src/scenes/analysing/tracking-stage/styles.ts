import {StyleSheet} from 'react-native';

import {colors, spacing} from 'theme';

const GLOW_HEIGHT = 60;

export const styles = StyleSheet.create({
  stage: {flex: 1, minHeight: 200},
  label: {alignSelf: 'flex-start', margin: spacing.medium},
  unscannedArea: {
    borderTopWidth: 2,
    borderColor: colors.contentPrimary,
    backgroundColor: colors.overlayOutline,
  },
  glow: {height: GLOW_HEIGHT, marginTop: -GLOW_HEIGHT, opacity: 0.22},
});
