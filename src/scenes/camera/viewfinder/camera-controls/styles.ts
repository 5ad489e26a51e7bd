import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

/** The 96-point ring and the overhang of its tick. */
export const RECORD_BUTTON_SIZE = 104;

export const styles = StyleSheet.create({
  status: {minHeight: 36, justifyContent: 'center'},
  recordingDot: {
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.accentText,
  },
  buttons: {flexDirection: 'row', justifyContent: 'space-between'},
  sideButton: {width: 100, alignItems: 'center', gap: 6, paddingTop: 28},
  sideButtonFace: {
    minWidth: 80,
    height: 48,
    flexDirection: 'row',
    gap: spacing.extraSmall,
    paddingHorizontal: spacing.small,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceHigh,
  },
  recordButton: {width: RECORD_BUTTON_SIZE, height: RECORD_BUTTON_SIZE},
  idleRing: {
    margin: 10,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.contentPrimary,
  },
  recordFace: {
    width: 66,
    height: 66,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
  disabledFace: {opacity: 0.4},
  stopSquare: {
    width: 24,
    height: 24,
    borderRadius: 6,
    backgroundColor: colors.contentPrimary,
  },
  minDurationLabel: {
    position: 'absolute',
    top: 63,
    left: RECORD_BUTTON_SIZE,
    width: 24,
  },
});
