import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CaptionedTitle} from 'components/CaptionedTitle';
import {HandednessControl} from 'components/HandednessControl';
import {Icon} from 'components/Icon';
import {PrimaryButton} from 'components/PrimaryButton';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {updateSettings, useAppDispatch} from 'data';
import {useHandedness} from 'scenes/shared/useHandedness';

import {Hero} from './Hero';
import {styles} from './styles';

export function OnboardingScene(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {handedness, setHandedness} = useHandedness();
  return (
    <Screen
      hasTopInset={false}
      contentStyle={styles.content}
      footer={
        <PrimaryButton
          label={t('onboarding.start')}
          onPress={() => dispatch(updateSettings({onboarded: true}))}
        />
      }>
      <Hero handedness={handedness} />
      <Text role="heading" variant="displayTitle" align="center">
        {t('onboarding.title')}
      </Text>
      <View style={styles.question}>
        <Text variant="rowTitle" align="center">
          {t('onboarding.armQuestion')}
        </Text>
        <HandednessControl value={handedness} onChange={setHandedness} />
      </View>
      <View style={styles.privacyNote}>
        <Icon name="shield-lock-outline" size={28} color="contentSecondary" />
        <CaptionedTitle
          title={t('onboarding.privacyTitle')}
          caption={t('onboarding.privacyCaption')}
        />
      </View>
    </Screen>
  );
}
