import { defineTranslations } from '../defineTranslations';

export const trendTranslations = defineTranslations({
  en: {},
  de: {},
  es: {},
});
