import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {formatDelta} from 'i18n';

import {styles} from './styles';

interface Props {
  /** Change in score points. */
  delta: number;
}

export function getDeltaIcon(delta: number): IconName {
  if (delta === 0) {
    return 'arrow-right';
  }
  return delta > 0 ? 'arrow-top-right' : 'arrow-bottom-right';
}

export function DeltaBadge({delta}: Props): ReactElement {
  const color = delta > 0 ? 'positiveText' : 'negativeDeltaText';
  return (
    <View style={[styles.badge, delta > 0 && styles.positive]}>
      <Icon name={getDeltaIcon(delta)} size={14} color={color} />
      <Text variant="chipLabel" color={color}>
        {formatDelta(delta)}
      </Text>
    </View>
  );
}
