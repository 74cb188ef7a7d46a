import { defineTranslations } from '../defineTranslations';

export const dashboardTranslations = defineTranslations({
  en: {},
  de: {},
  es: {},
});
