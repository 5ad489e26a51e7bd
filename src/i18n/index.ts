export {createI18n} from './createI18n';
export * from './formatters';
export {
  LANGUAGES,
  useDeviceLanguage,
  type Language,
  type LanguageSetting,
} from './languages';
