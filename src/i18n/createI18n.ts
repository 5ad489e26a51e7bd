import {createInstance, type i18n} from 'i18next';

import {de} from './de';
import {en} from './en';
import {es} from './es';
import type {Language} from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/**
 * Hermes has no `Intl.PluralRules`. i18next then selects `_one` for a count of 1
 * and `_other` otherwise, which is correct for all three languages.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: {
      en: {translation: en},
      de: {translation: de},
      es: {translation: es},
    },
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return instance;
}
