import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import {IMAGES} from 'assets/images';
import {GradientFill} from 'components/GradientFill';
import {Logo} from 'components/Logo';
import {Overline} from 'components/Overline';
import {Text} from 'components/Text';
import {FREE_ANALYSIS_LIMIT} from 'features/subscription';

import {styles} from './styles';

interface Props {
  remainingFreeAnalyses: number;
  isCompact: boolean;
}

export function Hero({remainingFreeAnalyses, isCompact}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.hero}>
      <View style={[styles.disc, isCompact && styles.compactDisc]}>
        <GradientFill direction="down" style={styles.discFill} />
      </View>
      <View
        aria-hidden
        style={[styles.artwork, isCompact && styles.compactArtwork]}>
        <Image
          source={IMAGES.paywallPlayer}
          resizeMode="contain"
          style={styles.player}
        />
      </View>
      {!isCompact && <Logo size={40} />}
      <View style={styles.text}>
        <Overline label={t('paywall.overline')} color="accentText" />
        <Text
          role="heading"
          style={styles.title}
          variant={isCompact ? 'messageTitle' : 'displayTitle'}>
          {t('paywall.title')}
        </Text>
        <Text
          variant={isCompact ? 'captionText' : 'bodyLarge'}
          color="contentSecondary">
          {remainingFreeAnalyses > 0
            ? t('paywall.quotaRemaining', {count: remainingFreeAnalyses})
            : t('paywall.quotaExhausted', {limit: FREE_ANALYSIS_LIMIT})}
        </Text>
      </View>
    </View>
  );
}
