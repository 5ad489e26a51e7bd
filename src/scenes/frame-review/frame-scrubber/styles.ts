import {StyleSheet} from 'react-native';

import {colors, MINIMUM_TOUCH_SIZE, radii} from 'theme';

export const SCRUBBER_HEIGHT = 2 * MINIMUM_TOUCH_SIZE;
export const MARKER_CENTER_Y = 26;
export const TRACK_CENTER_Y = 62;
/** The distance from the scrubber's edge to the first and to the last frame. */
export const TRACK_INSET = 12;

const THUMB_WIDTH = 12;
const THUMB_HEIGHT = 34;
const HALO_SIZE = 32;

export const styles = StyleSheet.create({
  scrubber: {
    height: SCRUBBER_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  withoutMarkers: {marginTop: -MARKER_CENTER_Y},
  // The slider only receives the touches. iOS ignores those on a fully transparent view.
  slider: {height: MINIMUM_TOUCH_SIZE, opacity: 0.02},
  playhead: {
    position: 'absolute',
    top: TRACK_CENTER_Y - THUMB_HEIGHT / 2,
    width: '100%',
    height: THUMB_HEIGHT,
    pointerEvents: 'none',
  },
  remainingShade: {
    flex: 1,
    opacity: 0.6,
    backgroundColor: colors.screenBackground,
  },
  thumb: {
    width: THUMB_WIDTH,
    height: THUMB_HEIGHT,
    marginLeft: -THUMB_WIDTH / 2,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.screenBackground,
    backgroundColor: colors.contentPrimary,
  },
  marker: {
    position: 'absolute',
    top: MARKER_CENTER_Y - MINIMUM_TOUCH_SIZE / 2,
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    marginLeft: -MINIMUM_TOUCH_SIZE / 2,
  },
  halo: {width: HALO_SIZE, height: HALO_SIZE, borderRadius: HALO_SIZE / 2},
  selectedHalo: {backgroundColor: colors.accentShadow},
});
