import {StyleSheet} from 'react-native';

import {colors} from 'theme';

export const styles = StyleSheet.create({
  button: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceHigh,
  },
});
