import {StyleSheet} from 'react-native';

import {colors, radii} from 'theme';

const TRACK_HEIGHT = 8;
const VALUE_SIZE = 18;
const LABEL_PADDING = 6;

export const styles = StyleSheet.create({
  track: {
    height: TRACK_HEIGHT,
    marginVertical: (VALUE_SIZE - TRACK_HEIGHT) / 2,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.trackFill,
  },
  target: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.positiveText,
  },
  value: {
    position: 'absolute',
    width: VALUE_SIZE,
    height: VALUE_SIZE,
    marginLeft: -VALUE_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderColor: colors.contentPrimary,
    backgroundColor: colors.accentFill,
  },
  positiveValue: {backgroundColor: colors.positiveContainer},
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 5,
    marginHorizontal: -LABEL_PADDING,
  },
  label: {paddingHorizontal: LABEL_PADDING},
});
