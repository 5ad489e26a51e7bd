import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Panel} from 'components/Panel';
import {RadioMark} from 'components/RadioMark';
import {SettingsRow} from 'components/SettingsRow';
import {Text} from 'components/Text';
import {LANGUAGES, type Language, type LanguageSetting} from 'i18n';

import {styles} from './styles';

const OPTIONS: LanguageSetting[] = ['system', ...LANGUAGES];

/** Never translated, so that players can always find their own language. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
};

interface Props {
  value: LanguageSetting;
  onChange(language: LanguageSetting): void;
}

export function LanguagePanel({value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Panel isPadded={false} style={styles.languagePanel}>
      <Text role="heading" variant="sectionTitle" style={styles.languageTitle}>
        {t('settings.language')}
      </Text>
      <View role="radiogroup" aria-label={t('settings.language')}>
        {OPTIONS.map((option, index) => (
          <SettingsRow
            key={option}
            role="radio"
            aria-checked={option === value}
            hasTopDivider={index > 0}
            icon={
              option === 'system' ? (
                'cellphone'
              ) : (
                <Text variant="chipLabel" color="contentSecondary">
                  {option.toUpperCase()}
                </Text>
              )
            }
            title={
              option === 'system'
                ? t('settings.deviceLanguage')
                : LANGUAGE_NAMES[option]
            }
            trailing={<RadioMark isSelected={option === value} />}
            onPress={() => onChange(option)}
            style={styles.languageRow}
          />
        ))}
      </View>
    </Panel>
  );
}
