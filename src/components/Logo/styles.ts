import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  tile: {overflow: 'hidden'},
});
