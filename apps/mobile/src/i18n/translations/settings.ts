import { defineTranslations } from '../defineTranslations';

export const settingsTranslations = defineTranslations({
  en: {},
  de: {},
  es: {},
});
