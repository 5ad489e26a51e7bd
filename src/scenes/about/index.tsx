import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppSignature} from 'components/AppSignature';
import {HeaderBar} from 'components/HeaderBar';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {SettingsRow} from 'components/SettingsRow';
import {Text} from 'components/Text';
import type {SceneProps} from 'scenes/routes';

import {LicensePanel} from './LicensePanel';
import {styles} from './styles';

const TOPICS = ['purpose', 'scope', 'score'] as const;

export function AboutScene({navigation}: SceneProps<'About'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<HeaderBar title={t('about.title')} />}>
      <AppSignature style={styles.signature} />
      {TOPICS.map(topic => (
        <Panel key={topic} style={styles.topic}>
          <Text role="heading" variant="sectionTitle">
            {t(`about.${topic}.title`)}
          </Text>
          <Text color="contentSecondary">{t(`about.${topic}.text`)}</Text>
        </Panel>
      ))}
      <Panel isPadded={false}>
        <SettingsRow
          icon="shield-lock-outline"
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', {page: 'privacy'})}
        />
        <SettingsRow
          hasTopDivider
          icon="file-document-outline"
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('Legal', {page: 'terms'})}
        />
      </Panel>
      <LicensePanel />
    </Screen>
  );
}
