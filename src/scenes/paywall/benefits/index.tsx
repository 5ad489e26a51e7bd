import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RadioMark} from 'components/RadioMark';
import {Text} from 'components/Text';

import {styles} from './styles';

const BENEFITS = ['strokes', 'fix', 'trend'] as const;

interface Props {
  isCompact: boolean;
}

export function Benefits({isCompact}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={isCompact ? styles.compactList : styles.list}>
      {BENEFITS.map(benefit => (
        <View key={benefit} style={styles.row}>
          <RadioMark isSelected />
          <Text
            variant={isCompact ? 'bodyMedium' : 'bodyLarge'}
            style={styles.label}>
            {t(`paywall.benefit.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
