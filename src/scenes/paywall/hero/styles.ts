import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  hero: {flexGrow: 1, gap: spacing.small},
  disc: {
    position: 'absolute',
    top: -88,
    left: '53%',
    width: 260,
    aspectRatio: 1,
    borderRadius: radii.full,
    boxShadow: `0 0 60px ${colors.accentShadow}`,
  },
  compactDisc: {top: -92, left: '58%', width: 200},
  discFill: {overflow: 'hidden', borderRadius: radii.full},
  artwork: {position: 'absolute', top: 0, bottom: 0, right: -12, width: '58%'},
  compactArtwork: {top: spacing.small, right: spacing.medium, width: '44%'},
  player: {width: '100%', height: '100%'},
  text: {
    flexGrow: 1,
    width: '58%',
    justifyContent: 'center',
    gap: spacing.small,
  },
  title: {letterSpacing: -0.6},
});
