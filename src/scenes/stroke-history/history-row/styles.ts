import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  swipeable: {marginBottom: spacing.small, overflow: 'visible'},
  card: {minHeight: 72, padding: 6, paddingRight: spacing.large},
  highlightedCard: {backgroundColor: colors.controlFill},
  thumbnail: {
    width: 68,
    height: 60,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.controlFill,
  },
  details: {flex: 1, marginLeft: spacing.extraSmall},
  score: {minWidth: 36},
  actionContainer: {paddingLeft: spacing.small},
  deleteAction: {
    flex: 1,
    width: 84,
    borderRadius: radii.card,
    backgroundColor: colors.accentFill,
  },
});
