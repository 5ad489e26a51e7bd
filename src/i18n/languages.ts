import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {getLocales} from 'react-native-localize';

export const LANGUAGES = ['en', 'de', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = Language | 'system';

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some(language => language === languageCode);
}

function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map(({languageCode}) => languageCode);
  return languageCodes.find(isLanguage) ?? 'en';
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Returns the supported language that the device prefers, or English. Android
 * can change it while the app is in the background.
 */
export function useDeviceLanguage(): Language {
  return useSyncExternalStore(subscribeToAppState, getDeviceLanguage);
}

/** Returns the device's regional variant of `language` (`en-GB`), or `language` itself. */
export function getLocaleTag(language: string): string {
  const locale = getLocales().find(
    ({languageCode}) => languageCode === language,
  );
  return locale?.languageTag ?? language;
}
