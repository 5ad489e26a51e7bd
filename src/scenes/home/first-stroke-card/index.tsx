import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IMAGES} from 'assets/images';
import {createFadeStops, GradientFill} from 'components/GradientFill';
import {Panel} from 'components/Panel';
import {PlayerImage} from 'components/PlayerImage';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'theme';

import {styles} from './styles';

const IMAGE_FADE_STOPS = createFadeStops(colors.surfaceHigh);

interface Props {
  onPress(): void;
}

export function FirstStrokeCard({onPress}: Props): ReactElement {
  const {t} = useTranslation();

  return (
    <Touchable
      aria-label={t('home.firstStroke.title')}
      accessibilityHint={t('home.firstStroke.caption')}
      onPress={onPress}>
      <Panel isPadded={false}>
        <View style={styles.image}>
          {/* Mirroring would move the player behind the text. */}
          <PlayerImage source={IMAGES.firstStroke} handedness="right" />
          <GradientFill
            direction="right"
            stops={IMAGE_FADE_STOPS}
            style={styles.imageFade}
          />
        </View>
        <View style={styles.text}>
          <Text variant="messageTitle">{t('home.firstStroke.title')}</Text>
          <Text variant="captionText" color="contentSecondary">
            {t('home.firstStroke.caption')}
          </Text>
        </View>
      </Panel>
    </Touchable>
  );
}
