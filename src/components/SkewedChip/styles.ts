import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  content: {minWidth: 58, minHeight: 36, paddingHorizontal: 18},
});
