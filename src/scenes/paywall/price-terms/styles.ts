import {StyleSheet} from 'react-native';

import {fontFamilies} from 'theme';

export const styles = StyleSheet.create({
  renewal: {fontFamily: fontFamilies.semiBold},
});
