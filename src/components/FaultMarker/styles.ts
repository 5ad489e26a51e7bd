import {StyleSheet} from 'react-native';

import {radii} from 'theme';

import {LABEL_SIZE} from './markerGeometry';

export const styles = StyleSheet.create({
  label: {...LABEL_SIZE, position: 'absolute', borderRadius: radii.full},
});
