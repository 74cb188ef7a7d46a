import { defineTranslations } from '../defineTranslations';

export const drawsTranslations = defineTranslations({
  en: {},
  de: {},
  es: {},
});
