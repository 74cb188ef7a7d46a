import { defineTranslations } from '../defineTranslations';

export const syncTranslations = defineTranslations({
  en: {},
  de: {},
  es: {},
});
