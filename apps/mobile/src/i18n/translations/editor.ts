import { defineTranslations } from '../defineTranslations';

export const editorTranslations = defineTranslations({
  en: {},
  de: {},
  es: {},
});
