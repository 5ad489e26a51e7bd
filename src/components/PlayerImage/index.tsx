import type {ReactElement} from 'react';
import {Image, View} from 'react-native';

import type {Handedness} from 'features/strokes';
import type {AssetId} from 'services/assetResolver';
import {layout} from 'theme';

import {styles} from './styles';

interface Props {
  /** A bundled image of a right-handed player. */
  source: AssetId;
  handedness: Handedness;
}

/** Covers its parent with `source`, mirrored for a left-handed player. */
export function PlayerImage({source, handedness}: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={[layout.overlay, handedness === 'left' && layout.mirrored]}>
      <Image source={source} style={styles.image} />
    </View>
  );
}
