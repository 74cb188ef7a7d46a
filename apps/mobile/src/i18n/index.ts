export { getDeviceLanguage } from './getDeviceLanguage';
export { I18nProvider, useI18n, type Localization } from './I18nProvider';
export { LANGUAGE_NAMES } from './languageNames';
export type { Translate } from './translate';
