import type {ReactElement} from 'react';
import {View} from 'react-native';

import {CaptionedTitle} from 'components/CaptionedTitle';
import {Icon, type IconName} from 'components/Icon';
import {Panel} from 'components/Panel';
import {layout} from 'theme';

import {styles} from './styles';

interface Props {
  icon: IconName;
  title: string;
  caption: string;
}

export function TipCard({icon, title, caption}: Props): ReactElement {
  return (
    <Panel size="card" style={styles.tipCard}>
      <View style={[layout.center, styles.tipIcon]}>
        <Icon name={icon} />
      </View>
      <CaptionedTitle title={title} caption={caption} />
    </Panel>
  );
}
