import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  playerPanel: {flexGrow: 1},
});
