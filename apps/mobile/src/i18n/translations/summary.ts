import { defineTranslations } from '../defineTranslations';

export const summaryTranslations = defineTranslations({
  en: {},
  de: {},
  es: {},
});
