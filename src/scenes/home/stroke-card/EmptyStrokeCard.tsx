import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {REFERENCES} from 'assets/references';
import {CaptionedTitle} from 'components/CaptionedTitle';
import {Icon} from 'components/Icon';
import {Panel} from 'components/Panel';
import {PlayerImage} from 'components/PlayerImage';
import {Touchable} from 'components/Touchable';
import type {StrokeId} from 'features/strokes';
import {useHandedness} from 'scenes/shared/useHandedness';
import {layout} from 'theme';

import {styles} from './styles';

interface Props {
  strokeId: StrokeId;
  onPress(): void;
}

export function EmptyStrokeCard({strokeId, onPress}: Props): ReactElement {
  const {t} = useTranslation();
  const {handedness} = useHandedness();
  const strokeName = t(`strokes.name.${strokeId}`);
  return (
    <Touchable
      aria-label={`${strokeName}, ${t('home.notAnalysed')}`}
      onPress={onPress}>
      <Panel size="card" isPadded={false} style={styles.emptyCard}>
        <View style={styles.thumbnail}>
          <PlayerImage
            source={REFERENCES[strokeId].still}
            handedness={handedness}
          />
        </View>
        <CaptionedTitle
          title={strokeName}
          caption={t('home.notAnalysed')}
          style={layout.fill}
        />
        <Icon name="chevron-right" color="contentTertiary" />
      </Panel>
    </Touchable>
  );
}
