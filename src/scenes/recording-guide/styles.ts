import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  importButton: {flexGrow: 1},
  recordButton: {flexGrow: 4},
  referencePanel: {flexGrow: 1, flexDirection: 'row'},
  referencePlayer: {width: '43%', backgroundColor: colors.surfaceLow},
  referenceText: {
    flex: 1,
    justifyContent: 'center',
    gap: 6,
    padding: spacing.large,
  },
  playButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
  playIcon: {
    width: 30,
    height: 30,
    borderRadius: radii.full,
    backgroundColor: colors.videoLabelFill,
  },
  tipCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
  },
  tipIcon: {
    width: 40,
    height: 40,
    borderRadius: radii.full,
    backgroundColor: colors.controlFill,
  },
});
