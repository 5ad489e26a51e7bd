import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  // The padding is inside the list, so that a swiped row reaches the screen's edge.
  content: {paddingVertical: 0, paddingHorizontal: 0},
  list: {
    flexGrow: 1,
    paddingTop: spacing.medium,
    paddingHorizontal: spacing.large,
  },
  listHeader: {paddingBottom: spacing.medium},
  emptyHeader: {flexGrow: 1},
});
