import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon} from 'components/Icon';
import {SkewedChip} from 'components/SkewedChip';
import {Touchable} from 'components/Touchable';

import {styles} from './styles';

export function BackButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('common.back')}
      onPress={() => navigation.goBack()}
      style={styles.button}>
      <SkewedChip>
        <Icon name="arrow-left" />
      </SkewedChip>
    </Touchable>
  );
}
