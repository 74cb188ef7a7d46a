import { defineTranslations } from '../defineTranslations';

export const importTranslations = defineTranslations({
  en: {},
  de: {},
  es: {},
});
