import { defineTranslations } from '../defineTranslations';

export const authTranslations = defineTranslations({
  en: {},
  de: {},
  es: {},
});
