import { defineTranslations } from '../defineTranslations';

export const contextTranslations = defineTranslations({
  en: {},
  de: {},
  es: {},
});
