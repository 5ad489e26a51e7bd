import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useHandedness} from 'scenes/shared/useHandedness';
import {layout} from 'theme';

import {styles} from './styles';

export function RacketArmSwitch(): ReactElement {
  const {t} = useTranslation();
  const {handedness, setHandedness} = useHandedness();
  const otherHandedness = handedness === 'right' ? 'left' : 'right';
  return (
    <View style={[layout.row, styles.armRow]}>
      <Icon
        name={`hand-back-${handedness}`}
        size={20}
        color="contentSecondary"
      />
      <View accessible aria-live="polite" style={styles.armText}>
        <Text color="contentSecondary">{t('strokes.racketArm')}</Text>
        <Text variant="controlLabel">{t(`strokes.side.${handedness}`)}</Text>
      </View>
      <Touchable
        aria-label={t('picker.switchArmLabel')}
        onPress={() => setHandedness(otherHandedness)}
        style={[layout.row, styles.switchButton]}>
        <Icon name="swap-horizontal" size={20} />
        <Text variant="controlLabel">{t('picker.switchArm')}</Text>
      </Touchable>
    </View>
  );
}
