export {createI18n} from './createI18n';
export * from './formatters';
export {getDeviceLanguage} from './languages';
