import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IMAGES} from 'assets/images';
import {GradientFill, type GradientStop} from 'components/GradientFill';
import {useLayoutSize} from 'components/hooks/useLayoutSize';
import {Logo} from 'components/Logo';
import {PlayerImage} from 'components/PlayerImage';
import {Text} from 'components/Text';
import type {Handedness} from 'features/strokes';
import {colors} from 'theme';

import {MAX_IMAGE_ASPECT_RATIO, styles} from './styles';

const EDGE_FADE_STOPS: GradientStop[] = [
  {offset: 0, color: colors.screenBackground},
  {offset: 0.16, color: colors.screenBackground, opacity: 0},
  {offset: 0.84, color: colors.screenBackground, opacity: 0},
  {offset: 1, color: colors.screenBackground},
];

interface Props {
  handedness: Handedness;
}

export function Hero({handedness}: Props): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  // On a short screen the image shrinks and moves below the logo.
  const isShort = size.width > size.height * MAX_IMAGE_ASPECT_RATIO;
  return (
    <View style={styles.hero} onLayout={handleLayout}>
      <View
        style={[
          styles.heroImage,
          isShort
            ? [styles.shortHeroImage, {marginTop: insets.top}]
            : styles.fullHeroImage,
        ]}>
        <PlayerImage source={IMAGES.onboarding} handedness={handedness} />
        <GradientFill
          direction="down"
          stops={EDGE_FADE_STOPS}
          style={styles.edgeFade}
        />
        {isShort && (
          <GradientFill
            direction="right"
            stops={EDGE_FADE_STOPS}
            style={styles.edgeFade}
          />
        )}
      </View>
      <View style={[styles.brand, {marginTop: insets.top}]}>
        <Logo size={32} />
        <Text variant="messageTitle" allowFontScaling={false}>
          {t('common.appName')}
        </Text>
      </View>
    </View>
  );
}
