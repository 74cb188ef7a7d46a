import { defineTranslations } from '../defineTranslations';

export const catalogueTranslations = defineTranslations({
  en: {},
  de: {},
  es: {},
});
