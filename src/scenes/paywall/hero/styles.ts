import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  hero: {flexGrow: 1, justifyContent: 'center'},
  disc: {
    position: 'absolute',
    top: -88,
    right: -104,
    width: 260,
    aspectRatio: 1,
    borderRadius: radii.full,
    boxShadow: `0 0 60px ${colors.accentShadow}`,
  },
  compactDisc: {top: -92, right: -78, width: 200},
  discFill: {overflow: 'hidden', borderRadius: radii.full},
  artwork: {position: 'absolute', top: 0, bottom: 0, right: -12, width: '58%'},
  compactArtwork: {right: spacing.small, width: '44%'},
  player: {width: '100%', height: '100%'},
  logo: {flexGrow: 1, paddingBottom: spacing.small},
  text: {width: '55%', gap: spacing.small},
});
