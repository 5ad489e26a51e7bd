import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

/** A wider crop of the image would cut off the racket and the feet. */
export const MAX_IMAGE_ASPECT_RATIO = 0.95;

export const styles = StyleSheet.create({
  content: {gap: 0, paddingTop: 0},
  hero: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    marginHorizontal: -spacing.large,
  },
  heroImage: {position: 'absolute', bottom: 0},
  fullHeroImage: {top: 0, width: '100%'},
  shortHeroImage: {top: 36, aspectRatio: MAX_IMAGE_ASPECT_RATIO},
  // Overlaps the image, whose edge can fall between two pixels.
  edgeFade: {margin: -1},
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
