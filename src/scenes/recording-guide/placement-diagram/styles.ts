import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

import {DIAGRAM_SIZE} from './geometry';

const ANCHOR_SIZE = 100;

export const styles = StyleSheet.create({
  court: {width: '100%', aspectRatio: DIAGRAM_SIZE.width / DIAGRAM_SIZE.height},
  anchor: {
    position: 'absolute',
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    margin: -ANCHOR_SIZE / 2,
  },
  labelBackground: {
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceLow,
  },
  phoneMarker: {
    width: 42,
    height: 42,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.contentPrimary,
    backgroundColor: colors.accentFill,
  },
  summary: {flexDirection: 'row', paddingVertical: spacing.medium},
  summaryItem: {flex: 1, paddingHorizontal: 2},
  summaryDivider: {
    width: 1,
    marginVertical: 2,
    backgroundColor: colors.controlBorder,
  },
});
