import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  image: {position: 'absolute', top: 0, right: 0, bottom: 0, width: '60%'},
  imageFade: {width: '45%', marginLeft: -1},
  text: {
    width: '52%',
    minHeight: 140,
    justifyContent: 'center',
    gap: spacing.small,
    paddingVertical: spacing.large,
    paddingLeft: 20,
  },
});
