import { defineTranslations } from '../defineTranslations';

export const reviewTranslations = defineTranslations({
  en: {},
  de: {},
  es: {},
});
