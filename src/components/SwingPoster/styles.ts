import {StyleSheet} from 'react-native';

import {colors} from 'theme';

export const styles = StyleSheet.create({
  viewport: {overflow: 'hidden', backgroundColor: colors.surfaceLow},
  image: {position: 'absolute', width: '100%', height: '100%'},
});
