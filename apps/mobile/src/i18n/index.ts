export { getDeviceLanguage } from './getDeviceLanguage';
export { I18nProvider, useI18n } from './I18nProvider';
export { LANGUAGE_NAMES } from './languageNames';
export type { Localization } from './localization';
export type { Translate } from './translate';
