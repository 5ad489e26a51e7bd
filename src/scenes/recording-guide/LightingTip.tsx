import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CaptionedTitle} from 'components/CaptionedTitle';
import {Icon} from 'components/Icon';
import {Panel} from 'components/Panel';
import {layout} from 'theme';

import {styles} from './styles';

export function LightingTip(): ReactElement {
  const {t} = useTranslation();
  return (
    <Panel size="card" style={styles.tipCard}>
      <View style={[layout.center, styles.tipIcon]}>
        <Icon name="white-balance-sunny" />
      </View>
      <CaptionedTitle
        title={t('guide.light.title')}
        caption={t('guide.light.caption')}
      />
    </Panel>
  );
}
