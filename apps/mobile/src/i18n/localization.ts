import type { IsoDate, Language } from '@venula/domain';
import { formatDate, type DateStyle } from './formatDate';
import { createTranslate, type Translate } from './translate';

export interface Localization {
  language: Language;
  t: Translate;
  formatDate: (date: IsoDate, style?: DateStyle) => string;
}

export function createLocalization(language: Language): Localization {
  return {
    language,
    t: createTranslate(language),
    formatDate: (date, style = 'long') => formatDate(date, style, language),
  };
}
