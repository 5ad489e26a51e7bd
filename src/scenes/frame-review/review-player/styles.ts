import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

const VALUE_ROW_HEIGHT = 44;

export const styles = StyleSheet.create({
  panes: {flex: 1, minHeight: 180, flexDirection: 'row', gap: 2},
  splitVideo: {marginBottom: VALUE_ROW_HEIGHT},
  frameCounter: {
    position: 'absolute',
    top: spacing.medium,
    right: spacing.medium,
  },
  clipNotice: {
    position: 'absolute',
    bottom: spacing.medium,
    alignSelf: 'center',
  },
  captions: {justifyContent: 'flex-end'},
  fade: {
    position: 'absolute',
    bottom: VALUE_ROW_HEIGHT - 1,
    width: '100%',
    height: 32,
  },
  paneTitle: {
    alignSelf: 'center',
    marginTop: spacing.medium,
    marginBottom: 'auto',
  },
  valueColumn: {alignItems: 'center', paddingBottom: 6},
  valueRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 6,
    paddingBottom: spacing.small,
    paddingHorizontal: spacing.extraSmall,
  },
});
