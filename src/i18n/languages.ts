import {findBestLanguageTag, getLocales} from 'react-native-localize';

const LANGUAGES = ['en', 'de', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the supported language that the device prefers, or English. */
export function getDeviceLanguage(): Language {
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
}

/** Returns the device's regional variant of `language` (`en-GB`), or `language` itself. */
export function getLocaleTag(language: string): string {
  const locale = getLocales().find(
    ({languageCode}) => languageCode === language,
  );
  return locale?.languageTag ?? language;
}
