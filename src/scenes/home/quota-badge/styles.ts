import {StyleSheet} from 'react-native';

import {MINIMUM_TOUCH_SIZE} from 'theme';

export const styles = StyleSheet.create({
  button: {minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center'},
});
