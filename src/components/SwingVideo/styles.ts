import {StyleSheet} from 'react-native';

import {colors} from 'theme';

export const styles = StyleSheet.create({
  viewport: {
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.surfaceLow,
  },
  picture: {position: 'absolute', left: 0, top: 0},
  placeholder: {backgroundColor: colors.surfaceLow},
});
